import { formatDay } from '../i18n';
import { useAppStore, useTranslate } from '../state';

/** Returns "Today", "Yesterday" or the date of `timestamp`, in the app's language. */
export function useDayLabel(timestamp: string): string {
  const translate = useTranslate();
  const localeCode = useAppStore(state => state.locale.code);
  const today = useAppStore(state => state.today);
  return formatDay(timestamp, { localeCode, translate, today });
}
