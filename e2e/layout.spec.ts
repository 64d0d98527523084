import { expect, test } from '@playwright/test';

import { LOCALES } from '../src/catalog';
import { AppDriver } from './AppDriver';
import { SCREEN_STATES, type StateName } from './screenStates';

const CHECKED_STATES: StateName[] = [
  'find-idle',
  'find-suggestions',
  'category-work',
  'results-picked',
  'results-sensitive',
  'favorites-undo',
  'recent-expanded',
  'settings',
];
const TOUCH_TARGET = 48;

/** Runs in the page. Lists the texts that leave the window or their box. */
function findOverflowingTexts(mayBreakWords: boolean): string[] {
  const isInScrollingRow = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScrollingRow(element.parentElement));

  return [...document.querySelectorAll<HTMLElement>('[style*="font-size"]')]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        getComputedStyle(element).textOverflow !== 'ellipsis'
    )
    .filter(element => {
      // Without this, a word that is too long for its box would wrap instead of overflowing.
      if (!mayBreakWords) element.style.overflowWrap = 'normal';
      const { left, right } = element.getBoundingClientRect();
      const leavesWindow = (left < -1 || right > innerWidth + 1) && !isInScrollingRow(element);
      return leavesWindow || element.scrollWidth > element.clientWidth + 1;
    })
    .map(element => element.innerText);
}

const CONDITIONS = [
  ...LOCALES.filter(({ isComplete }) => isComplete).map(({ code }) => ({
    locale: code,
    width: 320,
    fontScale: 1,
  })),
  ...['en', 'de'].map(locale => ({ locale, width: 390, fontScale: 2 })),
];

for (const { locale, width, fontScale } of CONDITIONS) {
  test.describe(`${locale} at ${width} wide and ${fontScale * 100}% text`, () => {
    test.use({ locale, viewport: { width, height: 640 } });

    // At 200%, a long German compound is wider than the phone and has to break.
    test('no screen overflows horizontally', async ({ page }) => {
      const app = await AppDriver.create(page, locale, fontScale);
      for (const stateName of CHECKED_STATES) {
        await SCREEN_STATES[stateName](app);
        expect
          .soft(await page.evaluate(findOverflowingTexts, fontScale > 1), stateName)
          .toEqual([]);
      }
    });
  });
}

test('every control is at least 48 by 48', async ({ page }) => {
  const app = await AppDriver.create(page, 'en');
  for (const stateName of CHECKED_STATES) {
    await SCREEN_STATES[stateName](app);
    const smallControls = await page
      .locator('button, input, select, [role=radio], [role=checkbox], [role=tab]')
      .filter({ visible: true })
      .evaluateAll(
        (controls: HTMLElement[], minSize) =>
          controls
            .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
            .map(control => control.ariaLabel),
        TOUCH_TARGET
      );
    expect.soft(smallControls, stateName).toEqual([]);
  }
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('no favourite covers the buttons of another after a removal', async ({ page }) => {
    const app = await AppDriver.create(page, 'en');
    await SCREEN_STATES['favorites-undo'](app);
    await app.waitForAnimations();

    const coveredButtons = await page
      .getByRole('button', { name: /^Copy reply [1-4]$/ })
      .evaluateAll(buttons =>
        buttons
          .filter(button => {
            const { x, bottom } = button.getBoundingClientRect();
            return !button.contains(document.elementFromPoint(x + 1, bottom - 1));
          })
          .map(button => button.ariaLabel)
      );
    expect(coveredButtons).toEqual([]);
  });
});
