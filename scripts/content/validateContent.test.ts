import { findLocale } from '../../src/catalog';
import { readContentText } from '../readContent';
import { validateContent } from './validateContent';

/** Validates the shipped file of `code` after `mutate` has changed it. */
function validateMutated(code: string, mutate) {
  const content = JSON.parse(readContentText(code));
  mutate(content);
  const locales = [...new Set([code, code.split('-')[0], 'es'])].map(findLocale);
  return validateContent([locales[0]], locales, other =>
    other === code ? JSON.stringify(content) : readContentText(other)
  );
}

function setFirstText(text: string) {
  return content => (content.replies[0].text = text);
}

test('the shipped English file has no errors', () => {
  expect(validateMutated('en', () => {})).toEqual([]);
});

test('a file that is not JSON is reported by name', () => {
  expect(validateContent([findLocale('en')], [findLocale('en')], () => '{')).toEqual([
    expect.stringMatching(/^content\/en\.json: root: SyntaxError/),
  ]);
});

test.each([
  [
    'a schema violation',
    'en',
    content => (content.replies[0].tone = 'rude'),
    'en-work-late-p01: replies.0.tone',
  ],
  [
    'a duplicate id',
    'en',
    content => (content.replies[1].id = content.replies[0].id),
    'en-work-late-p01: duplicate id',
  ],
  [
    'an unknown related id',
    'en',
    content => (content.situations[0].relatedIds[0] = 'x'),
    'en-work-late: invalid related id',
  ],
  [
    'an unknown situation id',
    'en',
    content => (content.replies[0].situationId = 'x'),
    'en-work-late-p01: unknown situationId',
  ],
  [
    'a missing core situation',
    'en',
    content => content.situations.shift(),
    'en-work-late: core situation is missing',
  ],
  [
    'too few replies',
    'en',
    content => content.replies.shift(),
    'en-work-late: has 5 practical replies',
  ],
  [
    'too few keywords',
    'en',
    content => content.situations[0].keywords.splice(3),
    'en-work-late: has 3 keywords',
  ],
  [
    'a playful sensitive reply',
    'en',
    content => (content.situations[0].sensitive = true),
    'en-work-late-j01: playful reply in a sensitive',
  ],
  [
    'a placeholder',
    'en',
    setFirstText('Sorry, [name].'),
    'en-work-late-p01: contains a placeholder',
  ],
  ['a long reply', 'en', setFirstText('a'.repeat(161)), 'en-work-late-p01: has 161 characters'],
  [
    'a near duplicate',
    'en',
    content => (content.replies[1].text = `Hi. ${content.replies[7].text}`),
    'nearly duplicates en-work-late-p02',
  ],
  [
    'an overused opening',
    'en',
    content =>
      content.replies.slice(0, 4).forEach(reply => (reply.text = `Dear all, ${reply.text}`)),
    'open with "dear all"',
  ],
  [
    'the wrong script',
    'ru',
    setFirstText('Running late.'),
    'ru-work-late-p01: is in the wrong script',
  ],
  [
    'Simplified characters in Traditional text',
    'zh-TW',
    setFirstText('我会晚点到。'),
    'zh-work-late-p01: is in the wrong script',
  ],
  [
    "another language's reply",
    'it',
    setFirstText(JSON.parse(readContentText('es')).replies[0].text),
    'is identical to es-work-late-p01',
  ],
  [
    'base wording in a complete regional locale',
    'pt-BR',
    content => content.replies.shift(),
    'pt-work-late-p01: shows the wording of "pt"',
  ],
])('it reports %s', (_, code, mutate, expected) => {
  expect(
    validateMutated(code, mutate).filter(error => error.startsWith(`content/${code}.json: `))
  ).toContainEqual(expect.stringContaining(expected));
});
