import type { ReactNode } from 'react';

import { findCategory } from '../catalog';
import { StrokeIcon, ThemedText } from '../design';
import { selectCatalog, useAppStore, useTranslate, type DrawResult } from '../state';
import { CATEGORY_COLORS } from './categoryColors';

/** Says where a draw came from: its category, or else the query that matched nothing. */
export function ResultSource({ result: { draw, match } }: { result: DrawResult }): ReactNode {
  const translate = useTranslate();
  const catalog = useAppStore(selectCatalog);
  const category = match.situation && findCategory(catalog, match.situation.categoryId);

  if (category) {
    const color = CATEGORY_COLORS[category.id];
    return (
      <>
        <StrokeIcon color={color} name={category.id} size={16} />
        <ThemedText color={color} maxFontSizeMultiplier={1.4} variant="label">
          {category.title}
        </ThemedText>
      </>
    );
  }
  if (draw.query === null) return null;
  return (
    <ThemedText color="textMuted" numberOfLines={1} variant="detail">
      {translate('common.quoted', { text: draw.query })}
    </ThemedText>
  );
}
