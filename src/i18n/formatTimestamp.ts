import { DateTime } from 'luxon';

import type { Translate } from './loadTranslate';

/** `Intl` reads bare `en` as American, `es` as European and `pt` as Brazilian; the app does not. */
const DATE_LOCALES: Record<string, string> = { en: 'en-GB', es: 'es-419', pt: 'pt-PT' };

export interface DayContext {
  localeCode: string;
  translate: Translate;
  /** A timestamp within the current day. */
  today: string;
}

function parseTimestamp(timestamp: string, localeCode: string): DateTime {
  return DateTime.fromMillis(Date.parse(timestamp), {
    locale: DATE_LOCALES[localeCode] ?? localeCode,
  });
}

export function formatTime(timestamp: string, localeCode: string): string {
  return parseTimestamp(timestamp, localeCode).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Avoids `toRelativeCalendar`, which is English-only without `Intl.RelativeTimeFormat`. */
export function formatDay(timestamp: string, { localeCode, translate, today }: DayContext): string {
  if (isSameDay(timestamp, today)) return translate('common.today');
  const date = parseTimestamp(timestamp, localeCode);
  const now = parseTimestamp(today, localeCode);
  if (date.toISODate() === now.minus({ days: 1 }).toISODate()) return translate('common.yesterday');
  return date.toLocaleString({
    day: 'numeric',
    month: 'short',
    year: date.year === now.year ? undefined : 'numeric',
  });
}

export function isSameDay(timestamp: string, otherTimestamp: string): boolean {
  return new Date(timestamp).toDateString() === new Date(otherTimestamp).toDateString();
}
