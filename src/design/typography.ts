import type { TextStyle } from 'react-native';

import { getBaseLanguage } from '../i18n';

/** One family per weight, because Android resolves only regular and bold from font assets. */
const INTER_FAMILIES = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  800: 'Inter-ExtraBold',
};

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: keyof typeof INTER_FAMILIES;
  letterSpacing?: number;
}

const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 40, weight: 800, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 33, weight: 800, letterSpacing: -0.8 },
  heading: { fontSize: 24, lineHeight: 29, weight: 800, letterSpacing: -0.6 },
  subheading: { fontSize: 20, lineHeight: 25, weight: 800, letterSpacing: -0.4 },
  section: { fontSize: 16, lineHeight: 21, weight: 800, letterSpacing: -0.2 },
  reply: { fontSize: 17, lineHeight: 24, weight: 500, letterSpacing: -0.2 },
  replyLarge: { fontSize: 20, lineHeight: 28, weight: 500, letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, weight: 500, letterSpacing: -0.1 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 600, letterSpacing: -0.1 },
  input: { fontSize: 16, lineHeight: 22, weight: 400, letterSpacing: -0.2 },
  detail: { fontSize: 14, lineHeight: 20, weight: 500 },
  label: { fontSize: 14, lineHeight: 19, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  badge: { fontSize: 12, lineHeight: 15, weight: 600 },
  hint: { fontSize: 12, lineHeight: 15, weight: 500 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Inter lacks these scripts. They use the system font, with this least line height per em. */
const SYSTEM_FONT_LINE_HEIGHTS: Record<string, number> = {
  ar: 1.55,
  hi: 1.55,
  ja: 1.45,
  ko: 1.45,
  zh: 1.45,
};

export function getTextStyle(variant: TextVariant, localeCode: string): TextStyle {
  const { fontSize, lineHeight, weight, letterSpacing }: TextMetrics = TEXT_VARIANTS[variant];
  const minLineHeight = SYSTEM_FONT_LINE_HEIGHTS[getBaseLanguage(localeCode)];
  if (minLineHeight === undefined) {
    return { fontFamily: INTER_FAMILIES[weight], fontSize, letterSpacing, lineHeight };
  }
  return {
    fontSize,
    fontWeight: weight,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * minLineHeight)),
  };
}
