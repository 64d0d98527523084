import { localeContentSchema, mergeLocaleContent } from '../../src/catalog';
import type { Locale, LocaleCode, LocaleContent } from '../../src/types';
import type { ContentError, ContentFile } from './contentFile';
import { checkOtherLanguages, REPETITION_RULES } from './repetitionRules';
import { STRUCTURE_RULES } from './structureRules';
import { TEXT_RULES } from './textRules';

const RULES = [...STRUCTURE_RULES, ...TEXT_RULES, ...REPETITION_RULES];

interface ParsedFile {
  content?: LocaleContent;
  errors: ContentError[];
}

function parseFile(readText: () => string): ParsedFile {
  try {
    const json = JSON.parse(readText());
    const { data, error } = localeContentSchema.safeParse(json);
    const errors = (error?.issues ?? []).map(({ path, message }) => {
      const [field = 'root', index = ''] = path;
      return {
        id: json?.[field]?.[index]?.id ?? String(field),
        message: `${path.join('.')}: ${message}`,
      };
    });
    return { content: data, errors };
  } catch (error) {
    return { errors: [{ id: 'root', message: String(error) }] };
  }
}

/**
 * Returns one line per error in `checkedLocales`, naming the file and the record's id. The other
 * members of `allLocales` are read only for merging and comparison.
 */
export function validateContent(
  checkedLocales: readonly Locale[],
  allLocales: readonly Locale[],
  readText: (code: LocaleCode) => string
): string[] {
  const parsedFiles = new Map(
    allLocales.map(({ code }) => [code, parseFile(() => readText(code))])
  );
  const files = allLocales.flatMap((locale): ContentFile[] => {
    const own = parsedFiles.get(locale.code)?.content;
    const base = locale.fallbackLocale && parsedFiles.get(locale.fallbackLocale)?.content;
    return own ? [{ locale, own, merged: base ? mergeLocaleContent(base, own) : own }] : [];
  });

  return checkedLocales.flatMap(locale => {
    const file = files.find(candidate => candidate.locale === locale);
    const errors = file
      ? [...RULES.flatMap(rule => [...rule(file)]), ...checkOtherLanguages(file, files)]
      : (parsedFiles.get(locale.code)?.errors ?? []);
    return errors.map(({ id, message }) => `content/${locale.code}.json: ${id}: ${message}`);
  });
}
