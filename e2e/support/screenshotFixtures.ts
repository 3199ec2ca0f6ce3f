import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { resolveFromRoot } from '../../scripts/paths';
import { test as base, expect } from './fixtures';
import { emulateTextScale } from './textScale';

const ACCESSIBLE_NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'input-button-name',
  'label',
  'link-name',
  'select-name',
];

export interface ScreenshotOptions {
  /** Emulates the system text size: 2 is 200%. */
  textScale: number;
}

interface ScreenshotFixtures {
  /** Writes screenshots/{project}/{name}.png, and fails the test if a control has no label. */
  captureScreen: (name: string) => Promise<void>;
}

async function waitForImagesAndFonts(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => {
        // A lazy image never loads while it is outside the viewport or clipped by its list.
        image.loading = 'eager';
        return image.complete;
      }),
  );
}

async function findUnlabelledControls(page: Page): Promise<string[]> {
  // Legacy mode runs axe in the page itself rather than in an additional one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBLE_NAME_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  textScale: [1, { option: true }],

  page: async ({ page, textScale }, use) => {
    if (textScale !== 1) await emulateTextScale(page, textScale);
    await use(page);
  },

  captureScreen: ({ page }, use, testInfo) =>
    use(async (name) => {
      await waitForImagesAndFonts(page);
      expect.soft(await findUnlabelledControls(page), `unlabelled controls on ${name}`).toEqual([]);
      await page.screenshot({
        path: resolveFromRoot(`screenshots/${testInfo.project.name}/${name}.png`),
        animations: 'disabled',
      });
    }),
});

export { expect };
