export { CATEGORY_IDS, MATCH_TYPES, REPLY_TONES, TONES } from './content';
export type {
  Category,
  CategoryId,
  LocaleContent,
  MatchType,
  Reply,
  ReplySnapshot,
  ReplyTone,
  Situation,
  Tone,
} from './content';
export type {
  AppDependencies,
  Clipboard,
  LocaleContentLoader,
  StorageKey,
  UserStore,
} from './dependencies';
export type { DeviceLocale, LanguageCode, Locale, LocaleCode, TextDirection } from './locale';
export type { FindStackParams, RootStackParams, TabParams } from './navigation';
