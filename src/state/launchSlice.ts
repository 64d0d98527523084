import { loadCatalog, resolveLocale } from '../catalog';
import { getTextDirection, loadTranslate } from '../i18n';
import { loadUserData } from '../storage';
import type { LaunchSlice, SliceContext } from './appState';
import { createEmptyUserData } from './userDataSlice';

export function createLaunchSlice({ set, get, dependencies }: SliceContext): LaunchSlice {
  const { getDeviceLocales, layoutDirection, loadLocaleContent, userStore } = dependencies;
  let isLaunching = false;

  async function loadState(mayResetUnreadableKeys: boolean): Promise<void> {
    const deviceLocales = getDeviceLocales();
    const defaults = createEmptyUserData(resolveLocale(null, deviceLocales).code);
    const { data, corruptKeys, unreadableKeys } = await loadUserData(userStore, defaults);
    const locale = resolveLocale(data.settings.locale, deviceLocales);
    // Set first, so that the failure screens are in the user's language.
    set({ locale, translate: await loadTranslate(locale) });

    // A rejected read may be temporary, so nothing is overwritten unless the user asks.
    if (unreadableKeys.length > 0 && !mayResetUnreadableKeys) {
      set({ launchStatus: 'readError' });
      return;
    }

    const catalog = await loadCatalog(locale, loadLocaleContent);
    const { contentVersion } = catalog;
    const staleKeys = new Set([...corruptKeys, ...unreadableKeys]);
    if (data.settings.contentVersionSeen !== contentVersion) staleKeys.add('settings');

    layoutDirection.setPreferred(getTextDirection(locale.code));
    set({
      ...data,
      catalog,
      settings: { ...data.settings, contentVersionSeen: contentVersion },
      tone: data.settings.lastTone,
      isCorruptNoticeVisible: corruptKeys.length > 0,
      launchStatus: 'ready',
    });
    await get().rewriteUserData([...staleKeys]);
  }

  async function runLaunch(mayResetUnreadableKeys: boolean): Promise<void> {
    if (isLaunching) return;
    isLaunching = true;
    try {
      await loadState(mayResetUnreadableKeys);
    } catch (error) {
      console.error('Launch failed', error);
      set({ launchStatus: 'crashed' });
    } finally {
      isLaunching = false;
    }
  }

  return {
    launchStatus: 'loading',
    isCorruptNoticeVisible: false,
    launchApp: () => runLaunch(false),
    startFresh: () => runLaunch(true),
    dismissCorruptNotice: () => set({ isCorruptNoticeVisible: false }),
  };
}
