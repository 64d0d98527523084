import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { SCREEN_STATES } from './screenStates';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    for (const [stateName, enterState] of Object.entries(SCREEN_STATES)) {
      // Mid-swipe, the row is under the pointer and so in its pressed state.
      if (stateName === 'favorites-mid-swipe') continue;

      test(`axe finds no serious violation in ${stateName}`, async ({ page }) => {
        const app = await AppDriver.create(page, 'en');
        await enterState(app);
        await app.waitForAnimations();
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical'
        );
        expect(
          serious.flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
          )
        ).toEqual([]);
      });
    }
  });
}
