import { createInstance, type TFunction } from 'i18next';

import type { LanguageCode, Locale, LocaleCode } from '../types';
import { en, type Messages } from './messages/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type Translate = TFunction;

type MessageLoader = () => Promise<Messages>;

/** A regional locale without an entry uses the messages of its base language. */
const MESSAGE_LOADERS: Record<LanguageCode, MessageLoader> &
  Partial<Record<LocaleCode, MessageLoader>> = {
  ar: async () => (await import('./messages/ar')).ar,
  de: async () => (await import('./messages/de')).de,
  en: async () => en,
  es: async () => (await import('./messages/es')).es,
  fr: async () => (await import('./messages/fr')).fr,
  hi: async () => (await import('./messages/hi')).hi,
  id: async () => (await import('./messages/id')).id,
  it: async () => (await import('./messages/it')).it,
  ja: async () => (await import('./messages/ja')).ja,
  ko: async () => (await import('./messages/ko')).ko,
  nl: async () => (await import('./messages/nl')).nl,
  pl: async () => (await import('./messages/pl')).pl,
  pt: async () => (await import('./messages/pt')).pt,
  'pt-BR': async () => (await import('./messages/pt-BR')).ptBR,
  ru: async () => (await import('./messages/ru')).ru,
  tr: async () => (await import('./messages/tr')).tr,
  vi: async () => (await import('./messages/vi')).vi,
  zh: async () => (await import('./messages/zh')).zh,
  'zh-TW': async () => (await import('./messages/zh-TW')).zhTW,
};

function createTranslate(code: string, messages: Messages): Translate {
  const instance = createInstance();
  instance.init({
    initAsync: false,
    interpolation: { escapeValue: false },
    lng: code,
    resources: { [code]: { translation: messages } },
  });
  return instance.t;
}

/** Serves the screens that can appear before a locale has loaded. */
export const translateEnglish = createTranslate('en', en);

export async function loadTranslate({ code, baseLanguage }: Locale): Promise<Translate> {
  const loadMessages = MESSAGE_LOADERS[code] ?? MESSAGE_LOADERS[baseLanguage];
  return createTranslate(code, await loadMessages());
}
