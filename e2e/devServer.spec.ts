import { expect, test } from '@playwright/test';

// The other tests use a production build, which skips Vite's dependency optimizer.
test('the development server serves a working app without console errors', async ({ page }) => {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: { port: 0 },
  });
  const errors: string[] = [];
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  try {
    await server.listen();
    await page.goto(server.resolvedUrls!.local[0]!, { timeout: 100_000 });
    await page.getByRole('button', { name: 'Draw' }).click();
    await expect(page.getByRole('heading', { name: 'General replies' })).toBeVisible();
    expect(errors).toEqual([]);
  } finally {
    await server.close();
  }
});
