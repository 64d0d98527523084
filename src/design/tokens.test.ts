import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const TEXT_COLORS = [
  'text',
  'textMuted',
  'accent',
  'playful',
  'sensitive',
  'danger',
  'school',
  'borrowing',
  'dating',
];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    TEXT_COLORS.map(text => [text, background])
  ),
  ['text', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['accentInverse', 'text'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('every text colour of the %s theme has a contrast of at least 4.5', (_, colors) => {
  expect(COLOR_PAIRS.filter(pair => getContrast(pair.map(name => colors[name])) < 4.5)).toEqual([]);
});
