import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CategoryId } from './content';

export type FindStackParams = {
  Find: undefined;
  Category: { categoryId: CategoryId };
  /** Shows the store's `result`, so returning to the screen makes no new draw. */
  Results: undefined;
};

export type TabParams = {
  FindTab: NavigatorScreenParams<FindStackParams>;
  FavoritesTab: undefined;
  RecentTab: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Settings: undefined;
};
