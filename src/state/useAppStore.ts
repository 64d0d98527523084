import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Translate } from '../i18n';
import type { AppState } from './appState';
import type { AppStore } from './createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore<Selected>(selector: (state: AppState) => Selected): Selected {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore was called outside AppStoreContext');
  return useStore(store, selector);
}

export function useTranslate(): Translate {
  return useAppStore(state => state.translate);
}
