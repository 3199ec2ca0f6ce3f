import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from '../../scripts/environment';
import { getLaunchOptions } from './chromium';

loadEnvironmentFile();

export const baseConfig = defineConfig({
  globalSetup: require.resolve('./globalSetup'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: 'light',
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
