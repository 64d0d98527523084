import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PORT = 4173;

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  outputDir: '../test-results',
  reporter: 'dot',
  timeout: 120_000,
  workers: 2,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: `http://localhost:${PORT}`,
    isMobile: true,
    launchOptions: { executablePath: findChromium() },
    locale: 'en',
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'timings', testDir: '../bench', testMatch: 'timeInterface.ts' },
  ],
  webServer: {
    command: `vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts --port ${PORT}`,
    cwd: '..',
    port: PORT,
    timeout: 180_000,
  },
});
