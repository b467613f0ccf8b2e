import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  reporter: [['list'], ['json', { outputFile: '.cache/reports/playwright.json' }]],
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
  },
});
