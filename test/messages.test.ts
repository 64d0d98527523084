import { LOCALES } from '../src/catalog';
import { loadTranslate } from '../src/i18n';
import { en } from '../src/i18n/messages/en';

const ENGLISH_ENTRIES = Object.entries(en).flatMap(([group, messages]) =>
  Object.entries(messages).map(([name, text]) => [`${group}.${name}`, text])
);

function listPlaceholders(text: string) {
  return text.match(/{{\w+}}/g) ?? [];
}

describe.each(
  LOCALES.filter(locale => locale.baseLanguage !== 'en').map(locale => [locale.code, locale])
)('%s', (_, locale) => {
  test('every message has the placeholders of its English original', async () => {
    const translate = await loadTranslate(locale);
    expect(ENGLISH_ENTRIES.map(([key]) => [key, listPlaceholders(translate(key))])).toEqual(
      ENGLISH_ENTRIES.map(([key, text]) => [key, listPlaceholders(text)])
    );
  });

  test('no message of several words is left in English', async () => {
    const translate = await loadTranslate(locale);
    expect(
      ENGLISH_ENTRIES.filter(([key, text]) => text.includes(' ') && translate(key) === text)
    ).toEqual([]);
  });
});
