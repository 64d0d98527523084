import type { LocaleCode, LocaleContentLoader } from '../types';

/** Dynamic imports keep a file unevaluated until its locale is chosen. */
const CONTENT_IMPORTS: Record<LocaleCode, () => Promise<{ default: unknown }>> = {
  ar: () => import('../../content/ar.json'),
  de: () => import('../../content/de.json'),
  en: () => import('../../content/en.json'),
  'en-AU': () => import('../../content/en-AU.json'),
  'en-US': () => import('../../content/en-US.json'),
  es: () => import('../../content/es.json'),
  'es-ES': () => import('../../content/es-ES.json'),
  'es-MX': () => import('../../content/es-MX.json'),
  fr: () => import('../../content/fr.json'),
  'fr-CA': () => import('../../content/fr-CA.json'),
  hi: () => import('../../content/hi.json'),
  id: () => import('../../content/id.json'),
  it: () => import('../../content/it.json'),
  ja: () => import('../../content/ja.json'),
  ko: () => import('../../content/ko.json'),
  nl: () => import('../../content/nl.json'),
  pl: () => import('../../content/pl.json'),
  pt: () => import('../../content/pt.json'),
  'pt-BR': () => import('../../content/pt-BR.json'),
  ru: () => import('../../content/ru.json'),
  tr: () => import('../../content/tr.json'),
  vi: () => import('../../content/vi.json'),
  zh: () => import('../../content/zh.json'),
  'zh-TW': () => import('../../content/zh-TW.json'),
};

export const loadBundledContent: LocaleContentLoader = async code =>
  (await CONTENT_IMPORTS[code]()).default;
