import {defineConfig} from '@playwright/test';
import {chromiumOptions} from '../support/chromium';

export default defineConfig({
  outputDir: '../../tmp/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: 0,
  workers: 2,
  timeout: 150_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
