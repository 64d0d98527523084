import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';

test('a drawn reply reaches the clipboard, and its favourite and draw survive a reload', async ({
  page,
}) => {
  const app = await AppDriver.create(page, 'en');
  await app.launch();
  await app.drawQuery('late meeting');
  await expect(page.getByRole('heading', { name: 'Running late for work' })).toBeVisible();

  await app.copyReply(2);
  await expect(page.getByText('Copied')).toBeVisible();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(copiedText, { exact: true })).toBeVisible();

  await app.toggleFavorite(2);
  await expect(page.getByRole('checkbox', { name: 'Favourite reply 2' })).toBeChecked();
  await page.reload();

  await app.openTab('favorites');
  await expect(page.getByText(copiedText, { exact: true })).toBeVisible();
  await app.openTab('recent');
  await page.getByRole('button', { name: /late meeting/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite reply 2' })).toBeChecked();
});

test('launch downloads only the active locale and its fallback', async ({ page }) => {
  const scriptNames: string[] = [];
  page.on('request', request => scriptNames.push(request.url().split('/').at(-1) ?? ''));
  const app = await AppDriver.create(page, 'en');
  await app.launch('', {
    settings: JSON.stringify({ locale: 'fr-CA', lastTone: 'mix', contentVersionSeen: 1 }),
  });

  const languages = scriptNames.flatMap(name => name.match(/^([a-z]{2})-.*\.js$/)?.[1] ?? []);
  // Two content files and one message file.
  expect(languages).toEqual(['fr', 'fr', 'fr']);
});

for (const locale of ['en', 'ar']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a swipe removes exactly one favourite', async ({ page }) => {
      const app = await AppDriver.create(page, locale);
      await app.launch('sample');
      const readIds = () =>
        page.evaluate(() => JSON.parse(localStorage.favorites).map(({ id }: { id: string }) => id));
      const storedIds = await readIds();
      await app.openTab('favorites');
      await app.dragFirstFavorite(140);
      await page.mouse.up();

      await expect(app.getButton(app.messages.toast.undo)).toBeVisible();
      expect(await readIds()).toEqual(storedIds.slice(1));
    });
  });
}

test('2,000 favourites keep few rows mounted while Settings covers them', async ({ page }) => {
  const app = await AppDriver.create(page, 'en');
  await app.launch('sample=full');
  await app.openTab('favorites');
  await app.getRemoveButton(1).waitFor();
  await app.openSettings();
  await app.waitForAnimations();

  expect(await page.locator('[aria-label^="Remove reply"]').count()).toBeLessThan(30);
});
