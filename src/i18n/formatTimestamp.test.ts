import { formatDay, formatTime, translateEnglish } from '.';

const TODAY = new Date(2027, 0, 10, 0, 5).toISOString();

test.each([
  ['en', new Date(2027, 0, 10, 23, 59), 'Today'],
  ['en', new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  ['en', new Date(2027, 0, 4), '4 Jan'],
  ['en', new Date(2026, 11, 24), '24 Dec 2026'],
  ['en-US', new Date(2027, 0, 4), 'Jan 4'],
  ['ja', new Date(2027, 0, 4), '1月4日'],
])('formatDay in %s formats %s as "%s"', (localeCode, date, expected) => {
  expect(
    formatDay(date.toISOString(), { localeCode, translate: translateEnglish, today: TODAY })
  ).toBe(expected);
});

test.each([
  ['de', /^18:02$/],
  ['en-US', /^6:02\sPM$/],
])('formatTime follows the clock of %s', (localeCode, expected) => {
  expect(formatTime(new Date(2027, 0, 10, 18, 2).toISOString(), localeCode)).toMatch(expected);
});
