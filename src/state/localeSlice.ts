import { DEFAULT_LOCALE, loadCatalog, resolveVariant, type Catalog } from '../catalog';
import { getTextDirection, loadTranslate, translateEnglish, type Translate } from '../i18n';
import { createWriteQueue } from '../storage';
import type { Locale, LocaleContentLoader } from '../types';
import type { LocaleSlice, SliceContext } from './appState';

interface LocaleResources {
  locale: Locale;
  catalog: Catalog;
  translate: Translate;
}

export async function loadLocaleResources(
  locale: Locale,
  loadLocaleContent: LocaleContentLoader
): Promise<LocaleResources> {
  const [catalog, translate] = await Promise.all([
    loadCatalog(locale, loadLocaleContent),
    loadTranslate(locale),
  ]);
  return { locale, catalog, translate };
}

export function createLocaleSlice({ set, get, dependencies }: SliceContext): LocaleSlice {
  const { getDeviceLocales, layoutDirection, loadLocaleContent } = dependencies;
  // Two changes in quick succession must apply in order, however long each takes to load.
  const enqueueChange = createWriteQueue();

  async function applyLocale(locale: Locale): Promise<void> {
    const previousLocale = get().locale;
    if (locale === previousLocale) return;
    const resources = await loadLocaleResources(locale, loadLocaleContent);
    const isSaved = await get().saveUserData('settings', settings => ({
      ...settings,
      locale: locale.code,
      contentVersionSeen: resources.catalog.contentVersion,
    }));
    if (!isSaved) return;

    const direction = getTextDirection(locale.code);
    const hasNewDirection = direction !== getTextDirection(previousLocale.code);
    layoutDirection.setPreferred(direction);
    set({
      ...resources,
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
