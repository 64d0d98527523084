import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCategory } from '../catalog';
import { RowGroup, spacing, StatusBadge, StrokeIcon, ThemedText, TouchTarget } from '../design';
import { selectCatalog, useAppStore, useTranslate } from '../state';
import type { Situation } from '../types';

interface SituationListProps {
  label: string;
  situations: Situation[];
  onSelectSituation: (situation: Situation) => void;
  showsCategory?: boolean;
}

interface SituationRowProps {
  situation: Situation;
  categoryTitle: string | undefined;
  onPress: () => void;
}

function SituationRow({ situation, categoryTitle, onPress }: SituationRowProps): ReactNode {
  const translate = useTranslate();
  const marker = situation.sensitive ? translate('category.sensitive') : undefined;
  const label = [situation.title, categoryTitle, marker].filter(Boolean).join(', ');
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <View style={styles.titles}>
          <ThemedText variant="body">{situation.title}</ThemedText>
          {categoryTitle !== undefined && (
            <ThemedText color="textMuted" variant="caption">
              {categoryTitle}
            </ThemedText>
          )}
        </View>
        {marker !== undefined && <StatusBadge color="sensitive" icon="sensitive" label={marker} />}
      </View>
      <StrokeIcon name="forward" size={18} />
    </TouchTarget>
  );
}

export function SituationList({
  label,
  situations,
  onSelectSituation,
  showsCategory = false,
}: SituationListProps): ReactNode {
  const catalog = useAppStore(selectCatalog);
  return (
    <RowGroup aria-label={label} role="group">
      {situations.map(situation => (
        <SituationRow
          categoryTitle={
            showsCategory ? findCategory(catalog, situation.categoryId)?.title : undefined
          }
          key={situation.id}
          onPress={() => onSelectSituation(situation)}
          situation={situation}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The marker wraps below a title that needs the whole line.
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    justifyContent: 'space-between',
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 54,
    paddingEnd: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { maxWidth: '100%' },
});
