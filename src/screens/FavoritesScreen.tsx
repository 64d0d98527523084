import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import {
  FavoriteFilters,
  FavoriteRow,
  MessagePanel,
  RecordList,
  ScreenFrame,
  ScreenHeader,
} from '../components';
import { ThemedText, useWindowClass } from '../design';
import { filterFavorites, listFavoriteLanguages, type FavoriteFilter } from '../favorites';
import { useAppStore, useTranslate } from '../state';
import { useScreenNavigation } from './useScreenNavigation';

const EMPTY_FILTER: FavoriteFilter = { text: '', language: null };

function FavoriteList(): ReactNode {
  const { isWide } = useWindowClass();
  const translate = useTranslate();
  const favorites = useAppStore(state => state.favorites);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const languages = useMemo(() => listFavoriteLanguages(favorites), [favorites]);
  // Removing the last favourite of a language removes its chip, which must not stay selected.
  if (filter.language !== null && !languages.includes(filter.language)) {
    setFilter({ ...filter, language: null });
  }
  // The field and chips respond first; the list follows.
  const appliedFilter = useDeferredValue(filter);
  const visibleFavorites = useMemo(
    () => filterFavorites(favorites, appliedFilter),
    [favorites, appliedFilter]
  );

  return (
    <RecordList
      columnCount={isWide ? 2 : 1}
      ListEmptyComponent={
        <MessagePanel
          actions={[
            {
              label: translate('favorites.clearFilters'),
              onPress: () => setFilter(EMPTY_FILTER),
              variant: 'secondary',
            },
          ]}
          icon="noResults"
          iconColor="accent"
          title={translate('favorites.noResults')}
        />
      }
      ListHeaderComponent={
        <FavoriteFilters filter={filter} languages={languages} onChangeFilter={setFilter} />
      }
      records={visibleFavorites}
      renderRecord={(favorite, index) => (
        <FavoriteRow favorite={favorite} replyNumber={index + 1} />
      )}
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const translate = useTranslate();
  const { openFind, openSettings } = useScreenNavigation();
  const isEmpty = useAppStore(state => state.favorites.length === 0);

  return (
    <ScreenFrame
      header={
        <ScreenHeader onOpenSettings={openSettings}>
          <ThemedText role="heading" variant="title">
            {translate('tabs.favorites')}
          </ThemedText>
        </ScreenHeader>
      }
    >
      {isEmpty ? (
        <MessagePanel
          actions={[{ label: translate('common.findReply'), onPress: openFind }]}
          icon="favorite"
          iconColor="danger"
          title={translate('favorites.empty')}
        />
      ) : (
        <FavoriteList />
      )}
    </ScreenFrame>
  );
}
