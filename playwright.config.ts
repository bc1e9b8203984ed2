import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: 'artifacts/browser-tests',
  globalSetup: './test/browser/servePreview.ts',
  // WebGL runs in software, which is slow and already uses every core.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  workers: 1,
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
