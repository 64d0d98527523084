import { getLanguageRules, normalizeText, normalizeTexts, splitWords } from '.';

function normalizeWords(text: string, language: string) {
  return splitWords(normalizeText(text, getLanguageRules(language)));
}

test.each([
  ['en', '  LATE,   Meeting!! ', 'late meeting'],
  ['en', 'can’t', 'cant'],
  ['en', 'ｌａｔｅ', 'late'],
  ['es', 'Reunión', 'reunion'],
  ['de', 'verspätet', 'verspaetet'],
  ['de', 'verspätet', 'verspatet'],
  ['de', 'Straße', 'strasse'],
  ['fr', 'l’argent', 'l argent'],
  ['fr', 'sœur', 'soeur'],
  ['it', "dell'amico", 'dell amico'],
  ['pl', 'Spóźniłem', 'spoznilem'],
  ['tr', 'İŞ ARKADAŞI', 'is arkadasi'],
  ['vi', 'Đi muộn', 'di muon'],
  ['ru', 'Всё', 'все'],
  ['ar', 'إِجَازَة', 'اجازه'],
  ['ar', 'تأخـــير', 'تاخير'],
  ['ar', 'بالاجتماع', 'اجتماع'],
  ['hi', 'ज़रूरी', 'जरूरी'],
  ['ja', 'ﾐｰﾃｨﾝｸﾞ', 'みーてぃんぐ'],
])('%s: "%s" equals "%s"', (language, typed, clean) => {
  expect(normalizeWords(typed, language)).toEqual(normalizeWords(clean, language));
});

test.each([
  ['ru', 'мой'],
  ['ja', 'がっこう'],
  ['hi', 'छुट्टी'],
  ['ko', '지각'],
  ['ar', 'والدي'],
])('%s: "%s" keeps its marks and letters', (language, word) => {
  expect(normalizeWords(word, language)).toEqual([word]);
});

test('normalizeTexts returns one result per text, also for a text without letters', () => {
  expect(normalizeTexts(['Día', '?', 'B'], {})).toEqual(['dia', ' ', 'b']);
});
