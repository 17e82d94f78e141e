import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './e2e/support/chromium';

const PORT = 5199;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: CHROMIUM_OPTIONS,
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `npm run dev -- --port ${PORT} --bypass-lock`, port: PORT },
});
