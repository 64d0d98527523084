// Usage: npm run screenshots -- [--grep PATTERN]. Writes screenshots/<condition>/<state>.png.
import { test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { SCREEN_STATES } from './screenStates';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  /** What the keyboard leaves of a phone. */
  keyboard: { viewport: { width: 390, height: 508 }, insets: { top: 47 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  splitView: { viewport: { width: 585, height: 820 }, insets: { top: 24, bottom: 20 } },
};

interface Condition {
  device: keyof typeof DEVICES;
  colorScheme: 'light' | 'dark';
  locale?: string;
  fontScale?: number;
  statePattern?: RegExp;
}

const CONDITIONS: Record<string, Condition> = {
  'phone-light': { device: 'phone', colorScheme: 'light' },
  'phone-dark': { device: 'phone', colorScheme: 'dark' },
  'small-phone': { device: 'smallPhone', colorScheme: 'light' },
  'phone-landscape': { device: 'landscape', colorScheme: 'dark' },
  'keyboard-open': {
    device: 'keyboard',
    colorScheme: 'light',
    statePattern: /suggestions|no-results/,
  },
  'tablet-portrait': { device: 'tablet', colorScheme: 'light' },
  'tablet-landscape': { device: 'tabletLandscape', colorScheme: 'dark' },
  'split-view': { device: 'splitView', colorScheme: 'light', statePattern: /idle|work|exact|list/ },
  'large-text': { device: 'phone', colorScheme: 'light', fontScale: 2 },
  german: { device: 'smallPhone', colorScheme: 'dark', locale: 'de' },
  japanese: { device: 'phone', colorScheme: 'light', locale: 'ja' },
  hindi: { device: 'phone', colorScheme: 'dark', locale: 'hi' },
  arabic: { device: 'phone', colorScheme: 'light', locale: 'ar' },
};

for (const [conditionName, condition] of Object.entries(CONDITIONS)) {
  const { device, colorScheme, locale = 'en', fontScale, statePattern = /./ } = condition;
  const { viewport, insets } = DEVICES[device];

  test.describe(conditionName, () => {
    test.use({ colorScheme, locale, viewport });

    for (const [stateName, enterState] of Object.entries(SCREEN_STATES)) {
      if (!statePattern.test(stateName)) continue;
      test(stateName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const app = await AppDriver.create(page, locale, fontScale);
        await enterState(app);
        await app.waitForAnimations();
        await page.screenshot({ path: `screenshots/${conditionName}/${stateName}.png` });
      });
    }
  });
}
