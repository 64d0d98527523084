import { DEFAULT_LOCALE, loadCatalog, resolveVariant } from '../catalog';
import { getTextDirection, loadTranslate, translateEnglish } from '../i18n';
import { createWriteQueue } from '../storage';
import type { Locale } from '../types';
import type { LocaleSlice, SliceContext } from './appState';

export function createLocaleSlice({ set, get, dependencies }: SliceContext): LocaleSlice {
  const { getDeviceLocales, layoutDirection, loadLocaleContent } = dependencies;
  // Two changes in quick succession must apply in order, however long each takes to load.
  const enqueueChange = createWriteQueue();

  async function applyLocale(locale: Locale): Promise<void> {
    const previousLocale = get().locale;
    if (locale === previousLocale) return;
    const catalog = await loadCatalog(locale, loadLocaleContent);
    const translate = await loadTranslate(locale);
    const isSaved = await get().saveUserData('settings', settings => ({
      ...settings,
      locale: locale.code,
      contentVersionSeen: catalog.contentVersion,
    }));
    if (!isSaved) return;

    const direction = getTextDirection(locale.code);
    const hasNewDirection = direction !== getTextDirection(previousLocale.code);
    layoutDirection.setPreferred(direction);
    set({
      locale,
      catalog,
      translate,
      result: null,
      isRestartPromptVisible: hasNewDirection && direction !== layoutDirection.getActive(),
    });
  }

  return {
    locale: DEFAULT_LOCALE,
    catalog: null,
    translate: translateEnglish,
    isRestartPromptVisible: false,
    changeLocale: locale => enqueueChange(() => applyLocale(locale)),
    changeLanguage: language => get().changeLocale(resolveVariant(language, getDeviceLocales())),
    dismissRestartPrompt: () => set({ isRestartPromptVisible: false }),
  };
}
