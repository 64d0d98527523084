import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '../types';
import type { AppState } from './appState';
import { createClockSlice } from './clockSlice';
import { createDrawSlice } from './drawSlice';
import { createFavoritesSlice } from './favoritesSlice';
import { createHistorySlice } from './historySlice';
import { createLaunchSlice } from './launchSlice';
import { createLocaleSlice } from './localeSlice';
import { createSharingSlice } from './sharingSlice';
import { createToastSlice } from './toastSlice';
import { createUserDataSlice } from './userDataSlice';

export type AppStore = StoreApi<AppState>;

export function createAppStore(dependencies: AppDependencies): AppStore {
  return createStore<AppState>((set, get) => {
    const context = { set, get, dependencies };
    return {
      ...createLaunchSlice(context),
      ...createUserDataSlice(context),
      ...createLocaleSlice(context),
      ...createDrawSlice(context),
      ...createHistorySlice(context),
      ...createFavoritesSlice(context),
      ...createSharingSlice(context),
      ...createToastSlice(context),
      ...createClockSlice(context),
    };
  });
}
