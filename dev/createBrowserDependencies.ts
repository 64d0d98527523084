import { v4 as generateUuid } from 'uuid';

import { getTextDirection } from '../src/i18n';
import type { AppDependencies, DeviceLocale, TextDirection } from '../src/types';
import { loadPreviewContent } from './loadPreviewContent';
import { previewOptions } from './previewOptions';

const DIRECTION_KEY = 'direction';

function throwIfFailing(operation: 'load' | 'save' | 'copy' | 'share' | 'content'): void {
  if (previewOptions.failingOperations.includes(operation)) {
    throw new Error(`The address contains fail=${operation}`);
  }
}

function parseDeviceLocale(languageTag: string): DeviceLocale {
  const { language, region, script } = new Intl.Locale(languageTag);
  return { languageCode: language, countryCode: region, scriptCode: script };
}

export function createBrowserDependencies(
  onChangeDirection: (direction: TextDirection) => void
): AppDependencies {
  // Like `I18nManager.isRTL`, it is fixed until the next launch.
  const activeDirection =
    (localStorage.getItem(DIRECTION_KEY) as TextDirection | null) ??
    getTextDirection(navigator.language);
  return {
    userStore: {
      load: async key => {
        throwIfFailing('load');
        return localStorage.getItem(key);
      },
      save: async (key, value) => {
        throwIfFailing('save');
        localStorage.setItem(key, value);
      },
    },
    clipboard: {
      copy: async text => {
        throwIfFailing('copy');
        await navigator.clipboard.writeText(text);
      },
    },
    shareSheet: {
      share: async text => {
        throwIfFailing('share');
        alert(`A phone opens its share sheet with:\n\n${text}`);
      },
    },
    layoutDirection: {
      getActive: () => activeDirection,
      setPreferred: direction => {
        localStorage.setItem(DIRECTION_KEY, direction);
        onChangeDirection(direction);
      },
    },
    loadLocaleContent: async code => {
      throwIfFailing('content');
      return loadPreviewContent(code);
    },
    getDeviceLocales: () => navigator.languages.map(parseDeviceLocale),
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
    generateId: () => generateUuid(),
  };
}
