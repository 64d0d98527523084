export const DARK_COLORS = {
  background: '#101418',
  surface: '#182028',
  surfaceMuted: '#212B35',
  surfaceSelected: '#36444F',
  border: '#2A3640',
  text: '#F7FAFC',
  textMuted: '#A3B0BA',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  /** The accent on a surface painted with `text`, such as a toast. */
  accentInverse: '#0369A1',
  playful: '#F5C451',
  sensitive: '#5EDDB0',
  danger: '#F87171',
  school: '#B9A8FF',
  borrowing: '#FDBA74',
  dating: '#F9A8D4',
  scrim: '#000000A6',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {
  background: '#F4F7F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E7EDF1',
  surfaceSelected: '#FFFFFF',
  border: '#D8E0E6',
  text: '#111A21',
  textMuted: '#52616C',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  accentInverse: '#7DD3FC',
  playful: '#8A5A00',
  sensitive: '#046C4E',
  danger: '#C0262D',
  school: '#6440D0',
  borrowing: '#A8440A',
  dating: '#B0246B',
  scrim: '#111A2180',
};

export const TRANSPARENT = 'transparent';

/** Returns a six-digit hex `color` at 13% opacity, the background of badges and icon tiles. */
export function getTint(color: string): string {
  return `${color}21`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };
export const radius = { bubbleTail: 6, sm: 10, md: 12, lg: 14, bubble: 18, pill: 999 };
export const shadow = { raised: '0 1px 3px #00000026', floating: '0 6px 20px #00000047' };
/** In milliseconds. */
export const duration = { fast: 120, normal: 200, stagger: 50 };
export const maxWidth = { dialog: 400, column: 760, page: 960 };

export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;
