// `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { I18nManager, Share } from 'react-native';
import { getLocales } from 'react-native-localize';
import { v4 as generateUuid } from 'uuid';

import { loadBundledContent } from '../catalog';
import type { AppDependencies } from '../types';

/** Renaming the database would orphan every user's data. */
const DATABASE_NAME = 'wellput';

export function createNativeDependencies(): AppDependencies {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    userStore: {
      load: key => storage.getItem(key),
      save: (key, value) => storage.setItem(key, value),
    },
    clipboard: {
      copy: async text => NativeClipboard.setString(text),
    },
    shareSheet: {
      share: async text => {
        await Share.share({ message: text });
      },
    },
    layoutDirection: {
      getActive: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
      setPreferred: direction => {
        // `forceRTL(false)` alone leaves the layout mirrored on a right-to-left device.
        I18nManager.allowRTL(direction === 'rtl');
        I18nManager.forceRTL(direction === 'rtl');
      },
    },
    loadLocaleContent: loadBundledContent,
    getDeviceLocales: getLocales,
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
    generateId: () => generateUuid(),
  };
}
