import { findLocale, loadCatalog } from '.';
import {
  buildContent,
  buildReplies,
  buildSituation,
  createContentLoader,
} from '../../test/fixtures/content';

const CONTENT = buildContent({ situations: [buildSituation('a')] });

function loadFromFiles(code: string, files) {
  return loadCatalog(findLocale(code), createContentLoader(files));
}

test.each([
  ['a missing regional file', 'es-MX', { es: CONTENT, en: CONTENT }, 'es'],
  [
    'a malformed regional file',
    'es-MX',
    { 'es-MX': { replies: 3 }, es: CONTENT, en: CONTENT },
    'es',
  ],
  ['a malformed base file', 'es', { es: { ...CONTENT, stopWords: [1] }, en: CONTENT }, 'en'],
  ['a partial locale without its base', 'es-MX', { 'es-MX': CONTENT, en: CONTENT }, 'en'],
  ['a complete locale without its base', 'pt-BR', { 'pt-BR': CONTENT, en: CONTENT }, 'pt-BR'],
])('%s: %s falls back as far as needed', async (_, code, files, expected) => {
  expect((await loadFromFiles(code, files)).localeCode).toBe(expected);
});

test('it rejects when English cannot load either', async () => {
  await expect(loadFromFiles('de', {})).rejects.toThrow('content/en.json');
});

test('situations are the union of both files, and the regional record wins', async () => {
  const en = buildContent({ situations: [buildSituation('a'), buildSituation('b')] });
  const regional = buildContent({
    situations: [buildSituation('b', { title: 'regional b' }), buildSituation('c')],
  });
  const { categories } = await loadFromFiles('en-US', { en, 'en-US': regional });
  expect(categories[0].situations.map(({ title }) => title)).toEqual(['a', 'regional b', 'c']);
});

test('a regional reply replaces the base reply with its id', async () => {
  const [first, second] = buildReplies('a', 'practical', 2);
  const replacement = { ...second, locale: 'en-US', text: 'Regional text' };
  const files = {
    en: buildContent({ replies: [first, second] }),
    'en-US': buildContent({ replies: [replacement] }),
  };
  expect((await loadFromFiles('en-US', files)).replies).toEqual([first, replacement]);
});

test('a category without situations is left out', async () => {
  expect((await loadFromFiles('en', { en: CONTENT })).categories.map(({ id }) => id)).toEqual([
    'work',
  ]);
});
