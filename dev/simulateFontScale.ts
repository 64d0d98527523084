import { Dimensions } from 'react-native';

/**
 * Imitates the system text size setting, which react-native-web ignores. It scales all text, so it
 * is stricter than a phone, where `maxFontSizeMultiplier` limits headings and tab labels.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
