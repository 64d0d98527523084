import { Dimensions } from 'react-native';

/** React stores each host node's fiber under a key with this prefix. */
const FIBER_KEY_PREFIX = '__reactFiber$';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the `Text` element's props. */
function getMaxFontScale(element: HTMLElement): number {
  const fiber = Object.entries(element).find(([key]) => key.startsWith(FIBER_KEY_PREFIX))?.[1] as
    Fiber | undefined;
  // A context provider sits between the host node and its `Text`.
  return fiber?.return?.return?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

/** Imitates the system text size setting, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const scaleTexts = (): void => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  };
  new MutationObserver(scaleTexts).observe(document.body, { childList: true, subtree: true });
}
