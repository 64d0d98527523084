import type { Locale, LocaleContent } from '../../src/types';

export interface ContentFile {
  locale: Locale;
  /** The records in the locale's own file. */
  own: LocaleContent;
  /** The records that users of the locale see: `own` merged over the base language. */
  merged: LocaleContent;
}

export interface ContentError {
  /** The id of the record at fault, or the name of a top-level field. */
  id: string;
  message: string;
}

export type ContentRule = (file: ContentFile) => Iterable<ContentError>;
