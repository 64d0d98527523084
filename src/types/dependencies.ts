import type { DeviceLocale, LocaleCode, TextDirection } from './locale';

export type StorageKey = 'favorites' | 'draws' | 'settings';

export interface UserStore {
  /** Resolves to null when `key` has never been saved. */
  load(key: StorageKey): Promise<string | null>;
  save(key: StorageKey, value: string): Promise<void>;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface ShareSheet {
  share(text: string): Promise<void>;
}

export interface LayoutDirection {
  /** The direction that native views took when the process started. */
  getActive(): TextDirection;
  /** Sets the direction that native views take when the process next starts. */
  setPreferred(direction: TextDirection): void;
}

/** Resolves to the unvalidated contents of the locale's file. */
export type LocaleContentLoader = (code: LocaleCode) => Promise<unknown>;

export interface AppDependencies {
  userStore: UserStore;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  layoutDirection: LayoutDirection;
  loadLocaleContent: LocaleContentLoader;
  /** Returns the user's preferred locales, most preferred first. */
  getDeviceLocales(): DeviceLocale[];
  getCurrentTime(): Date;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  generateId(): string;
}
