import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCategory } from '../catalog';
import {
  CATEGORY_COLORS,
  ScreenFrame,
  ScreenHeader,
  ScrollPage,
  SituationList,
} from '../components';
import { IconTile, spacing, ThemedText, useWindowClass } from '../design';
import { selectCatalog, useAppStore, useTranslate } from '../state';
import type { FindStackParams } from '../types';
import { useScreenNavigation } from './useScreenNavigation';

export function CategoryScreen({
  route,
}: NativeStackScreenProps<FindStackParams, 'Category'>): ReactNode {
  const { isWide, isNarrow } = useWindowClass();
  const translate = useTranslate();
  const { goBack, openResults, openSettings } = useScreenNavigation();
  const drawForSituation = useAppStore(state => state.drawForSituation);
  const category = findCategory(useAppStore(selectCatalog), route.params.categoryId);
  // A language change can hide the category just before it removes this screen.
  if (!category) return null;

  const { situations } = category;
  const splitIndex = isWide ? Math.ceil(situations.length / 2) : situations.length;
  const columns = [situations.slice(0, splitIndex), situations.slice(splitIndex)].filter(
    column => column.length > 0
  );

  return (
    <ScreenFrame header={<ScreenHeader onBack={goBack} onOpenSettings={openSettings} />}>
      <ScrollPage width={isWide ? 'page' : 'column'}>
        <View style={[styles.heading, !isNarrow && styles.headingInline]}>
          <IconTile color={CATEGORY_COLORS[category.id]} icon={category.id} size={52} />
          <View style={styles.titles}>
            <ThemedText role="heading" variant="heading">
              {category.title}
            </ThemedText>
            <ThemedText color="textMuted" variant="caption">
              {translate('category.subtitle')}
            </ThemedText>
          </View>
        </View>
        <View style={styles.columns}>
          {columns.map((column, index) => (
            <View key={index} style={styles.column}>
              <SituationList
                label={category.title}
                onSelectSituation={situation => openResults(() => drawForSituation(situation))}
                situations={column}
              />
            </View>
          ))}
        </View>
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.lg },
  heading: { gap: spacing.md, marginBottom: spacing.xs },
  headingInline: { alignItems: 'center', flexDirection: 'row' },
  titles: { flexShrink: 1 },
});
