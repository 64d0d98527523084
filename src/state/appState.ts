import type { StoreApi } from 'zustand';

import type { Catalog } from '../catalog';
import type { ReplyIdentity } from '../favorites';
import type { Messages, Translate } from '../i18n';
import type { SituationMatch } from '../search';
import type { Draw, Favorite, UserData } from '../storage';
import type { AppDependencies, Locale, ReplySnapshot, Situation, StorageKey, Tone } from '../types';

export interface LaunchSlice {
  launchStatus: 'loading' | 'readError' | 'crashed' | 'ready';
  isCorruptNoticeVisible: boolean;
  launchApp(): Promise<void>;
  /** Launches even if keys are unreadable, and recreates those keys empty. */
  startFresh(): Promise<void>;
  dismissCorruptNotice(): void;
}

/** `favorites`, `draws` and `settings` change only after the new value is saved. */
export interface UserDataSlice extends UserData {
  /**
   * Queues a write. `update` receives the latest saved value; returning it unchanged skips the
   * write. Resolves to whether a new value was saved, and shows a toast if saving failed.
   */
  saveUserData<Key extends StorageKey>(
    key: Key,
    update: (current: UserData[Key]) => UserData[Key]
  ): Promise<boolean>;
  /** Saves the current value of each key. A failure is silent, because the next launch retries. */
  rewriteUserData(keys: StorageKey[]): Promise<void>;
}

export interface LocaleSlice {
  locale: Locale;
  /** Null until launch has loaded one. */
  catalog: Catalog | null;
  translate: Translate;
  isRestartPromptVisible: boolean;
  changeLocale(locale: Locale): Promise<void>;
  /** Changes to the variant of `language` that the device prefers. */
  changeLanguage(language: Locale): Promise<void>;
  dismissRestartPrompt(): void;
}

export interface DrawResult {
  draw: Draw;
  match: SituationMatch;
}

export interface DrawSlice {
  tone: Tone;
  /** What Results shows. It is set before the draw is saved. */
  result: DrawResult | null;
  setTone(tone: Tone): void;
  drawForQuery(query: string): void;
  /** `sourceMatch` is the match whose suggestions or alternatives offered `situation`. */
  drawForSituation(situation: Situation, sourceMatch?: SituationMatch): void;
  drawAgain(): void;
}

export interface HistorySlice {
  deleteDraw(id: string): Promise<boolean>;
  clearHistory(): Promise<boolean>;
}

export interface FavoritesSlice {
  toggleFavorite(reply: ReplySnapshot): Promise<void>;
  removeFavorite(reply: ReplyIdentity): Promise<void>;
  restoreFavorite(favorite: Favorite): Promise<void>;
}

export interface SharingSlice {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ToastMessage {
  kind: Exclude<keyof Messages['toast'], 'undo'>;
  /** Present when the toast offers Undo. */
  removedFavorite?: Favorite;
}

export interface ToastSlice {
  toast: ToastMessage | null;
  showToast(toast: ToastMessage): void;
  dismissToast(): void;
}

export interface ClockSlice {
  /** A timestamp within the current day. "Today" and "Yesterday" are relative to it. */
  today: string;
  /** Moves `today` on after midnight. The app can stay in memory for days. */
  refreshToday(): void;
}

export type AppState = LaunchSlice &
  UserDataSlice &
  LocaleSlice &
  DrawSlice &
  HistorySlice &
  FavoritesSlice &
  SharingSlice &
  ToastSlice &
  ClockSlice;

export interface SliceContext {
  set: StoreApi<AppState>['setState'];
  get: StoreApi<AppState>['getState'];
  dependencies: AppDependencies;
}

export function selectCatalog(state: AppState): Catalog {
  if (!state.catalog) {
    throw new Error(`catalog is null while launchStatus is "${state.launchStatus}"`);
  }
  return state.catalog;
}
