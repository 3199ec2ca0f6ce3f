import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';
import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testDir: 'e2e/screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 568 } } },
    { name: 'wide', use: { viewport: { width: 430, height: 932 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
    { name: 'large-text', use: { textScale: 2 } },
  ],
});
