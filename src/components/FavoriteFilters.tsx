import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLocale } from '../catalog';
import { ChipRow, FilterChip, SearchField, spacing } from '../design';
import type { FavoriteFilter } from '../favorites';
import { MAX_QUERY_LENGTH } from '../search';
import { useTranslate } from '../state';

interface FavoriteFiltersProps {
  filter: FavoriteFilter;
  languages: string[];
  onChangeFilter: (filter: FavoriteFilter) => void;
}

export function FavoriteFilters({
  filter,
  languages,
  onChangeFilter,
}: FavoriteFiltersProps): ReactNode {
  const translate = useTranslate();
  return (
    <View style={styles.filters}>
      <SearchField
        clearLabel={translate('common.clearText')}
        label={translate('favorites.filterPlaceholder')}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={text => onChangeFilter({ ...filter, text })}
        placeholder={translate('favorites.filterPlaceholder')}
        returnKeyType="search"
        value={filter.text}
      />
      <ChipRow label={translate('settings.language')} role="radiogroup">
        {[null, ...languages].map(language => (
          <FilterChip
            isSelected={language === filter.language}
            key={language}
            label={
              language === null
                ? translate('favorites.allLanguages')
                : (findLocale(language)?.displayName ?? language)
            }
            onPress={() => onChangeFilter({ ...filter, language })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingBottom: 2, paddingTop: spacing.xs },
});
