import { findLocale, LANGUAGES, LOCALES, resolveLocale, resolveVariant } from '.';

test('the registry has 17 languages and 24 locales', () => {
  expect([LANGUAGES.length, LOCALES.length]).toEqual([17, 24]);
});

test.each([
  [{ languageCode: 'pt', countryCode: 'BR' }, 'pt-BR'],
  [{ languageCode: 'de', countryCode: 'AT' }, 'de'],
  [{ languageCode: 'es', countryCode: 'UN' }, 'es'],
  [{ languageCode: 'zh', countryCode: 'HK' }, 'zh-TW'],
  [{ languageCode: 'zh', countryCode: 'US', scriptCode: 'Hant' }, 'zh-TW'],
  [{ languageCode: 'zh', countryCode: 'HK', scriptCode: 'Hans' }, 'zh'],
  [{ languageCode: 'sv', countryCode: 'SE' }, 'en'],
])('device locale %j resolves to %s', (deviceLocale, expected) => {
  expect(resolveLocale(null, [deviceLocale]).code).toBe(expected);
});

test('the first supported device locale wins', () => {
  expect(
    resolveLocale(null, [{ languageCode: 'sv' }, { languageCode: 'ja' }, { languageCode: 'de' }])
      .code
  ).toBe('ja');
});

test.each([
  ['fr-CA', 'fr-CA'],
  ['fr-BE', 'fr'],
  ['sv', 'de'],
])('saved code %s resolves to %s on a German device', (savedCode, expected) => {
  expect(resolveLocale(savedCode, [{ languageCode: 'de' }]).code).toBe(expected);
});

test("choosing a language selects the device's variant of it", () => {
  const deviceLocales = [{ languageCode: 'en' }, { languageCode: 'pt', countryCode: 'BR' }];
  expect(resolveVariant(findLocale('pt'), deviceLocales).code).toBe('pt-BR');
});
