import { createContext, useContext } from 'react';

const MIN_WIDE_WIDTH = 700;
const MIN_REGULAR_WIDTH = 360;
const MIN_COMPACT_WIDTH = 290;
const MIN_REGULAR_HEIGHT = 620;
/** The most that a touch target can hold. */
const MAX_ICON_SCALE = 1.4;

export interface WindowClass {
  /** A tablet, or a phone in landscape: room for two columns. */
  isWide: boolean;
  /** Wide and also tall: room for larger text and tiles. */
  isTablet: boolean;
  isLandscape: boolean;
  /** A small phone or larger text: decoration yields to labels. */
  isCompact: boolean;
  /** Very large text: rows of controls become columns. */
  isNarrow: boolean;
  /** No room to pin controls below scrolling content. */
  isShort: boolean;
  /** Icons grow with the text beside them. */
  iconScale: number;
}

/** Measures the window in units of text size, so larger text counts as a smaller window. */
export function classifyWindow(width: number, height: number, fontScale: number): WindowClass {
  const scale = Math.max(1, fontScale);
  const isWide = width / scale >= MIN_WIDE_WIDTH;
  const isShort = height / scale < MIN_REGULAR_HEIGHT;
  return {
    isWide,
    isTablet: isWide && !isShort,
    isLandscape: width > height,
    isCompact: width / scale < MIN_REGULAR_WIDTH,
    isNarrow: width / scale < MIN_COMPACT_WIDTH,
    isShort,
    iconScale: Math.min(scale, MAX_ICON_SCALE),
  };
}

export const WindowClassContext = createContext(
  classifyWindow(MIN_REGULAR_WIDTH, MIN_REGULAR_HEIGHT, 1)
);

export function useWindowClass(): WindowClass {
  return useContext(WindowClassContext);
}
