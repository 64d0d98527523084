export { formatDay, formatTime, isSameDay } from './formatTimestamp';
export { loadTranslate, translateEnglish, type Translate } from './loadTranslate';
export { getBaseLanguage, getTextDirection } from './localeCodes';
export type { Messages } from './messages/en';
