import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CatalogCategory } from '../catalog';
import { IconTile, spacing, Surface, ThemedText, TouchTarget, useWindowClass } from '../design';
import { selectCatalog, useAppStore, useTranslate } from '../state';
import type { CategoryId } from '../types';
import { CATEGORY_COLORS } from './categoryColors';

const TILE_PADDING = 5;

interface CategoryGridProps {
  onSelectCategory: (categoryId: CategoryId) => void;
}

function CategoryTile({
  category,
  onPress,
}: {
  category: CatalogCategory;
  onPress: () => void;
}): ReactNode {
  const { isTablet } = useWindowClass();
  return (
    <TouchTarget label={category.title} onPress={onPress} style={styles.fill}>
      <Surface style={[styles.tile, isTablet && styles.tileOnTablet]}>
        <View style={styles.tileTop}>
          <IconTile color={CATEGORY_COLORS[category.id]} icon={category.id} />
          <ThemedText color="textMuted" variant="caption">
            {category.situations.length}
          </ThemedText>
        </View>
        <ThemedText variant={isTablet ? 'bodyStrong' : 'label'}>{category.title}</ThemedText>
      </Surface>
    </TouchTarget>
  );
}

export function CategoryGrid({ onSelectCategory }: CategoryGridProps): ReactNode {
  const { isWide, isNarrow } = useWindowClass();
  const translate = useTranslate();
  const { categories } = useAppStore(selectCatalog);
  const phoneColumnCount = isNarrow ? 1 : 2;
  const width = `${100 / (isWide ? 3 : phoneColumnCount)}%` as const;

  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="section">
        {translate('find.browse')}
      </ThemedText>
      <View style={styles.grid}>
        {categories.map(category => (
          <View key={category.id} style={[styles.cell, { width }]}>
            <CategoryTile category={category} onPress={() => onSelectCategory(category.id)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: TILE_PADDING },
  fill: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_PADDING },
  section: { gap: spacing.md, marginTop: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'space-between',
    minHeight: 104,
    padding: spacing.md,
  },
  tileOnTablet: { minHeight: 136, padding: spacing.lg },
  tileTop: { alignItems: 'flex-start', flexDirection: 'row', justifyContent: 'space-between' },
});
