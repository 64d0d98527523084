import { DEFAULT_LOCALE } from '../catalog';
import { createWriteQueue, type UserData } from '../storage';
import type { SliceContext, UserDataSlice } from './appState';

export function createEmptyUserData(localeCode: string): UserData {
  return {
    favorites: [],
    draws: [],
    settings: { locale: localeCode, lastTone: 'mix', contentVersionSeen: 0 },
  };
}

export function createUserDataSlice({ set, get, dependencies }: SliceContext): UserDataSlice {
  const enqueueWrite = createWriteQueue();

  return {
    ...createEmptyUserData(DEFAULT_LOCALE.code),

    saveUserData: (key, update) =>
      enqueueWrite(async () => {
        const current: UserData = get();
        const value = update(current[key]);
        if (value === current[key]) return false;
        try {
          await dependencies.userStore.save(key, JSON.stringify(value));
        } catch {
          get().showToast({ kind: 'saveFailed' });
          return false;
        }
        // A record saved just after midnight must be labelled "Today".
        get().refreshToday();
        set({ [key]: value });
        return true;
      }),

    rewriteUserData: async keys => {
      await Promise.allSettled(
        keys.map(key =>
          enqueueWrite(() => dependencies.userStore.save(key, JSON.stringify(get()[key])))
        )
      );
    },
  };
}
