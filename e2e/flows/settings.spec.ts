import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const TAB_NAMES = ['Patterns', 'Yarns', 'Projects', 'Boards', 'Favorites'];

function getBanner(page: Page) {
  return page.getByText('Advertisement').filter({ visible: true });
}

async function expectBannerCountOnEveryTab(page: Page, expected: number) {
  for (const name of TAB_NAMES) {
    const tab = page.getByRole('tab', { name, exact: true }).last();
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await expect(getBanner(page), `banners on ${name}`).toHaveCount(expected);
  }
}

async function openSettings(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
}

/** From the next launch on, sets `window.hasShownBanner` if a banner exists for even one frame. */
async function recordBanners(page: Page) {
  await page.addInitScript(() => {
    window.hasShownBanner = false;
    new MutationObserver(() => {
      window.hasShownBanner ||= document.body?.textContent.includes('Advertisement') ?? false;
    }).observe(document, { childList: true, subtree: true });
  });
}

test('acceptance 12: the trial removes the banners, also after Restore on a reinstall', async ({
  page,
  signIn,
}) => {
  await signIn();
  await expectBannerCountOnEveryTab(page, 1);

  await openSettings(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText('Your free trial runs until')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expectBannerCountOnEveryTab(page, 0);

  await page.evaluate(() => localStorage.clear());
  await recordBanners(page);
  await signIn();
  await openSettings(page);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expectBannerCountOnEveryTab(page, 0);
  expect(await page.evaluate(() => window.hasShownBanner)).toBe(false);
});

test('Delete my data leaves no storage key of the member', async ({ page, signIn }) => {
  const { userId } = await signIn();
  const memberKeyPattern = new RegExp(`(account/|cache\\\\)${userId}/`);
  const listMemberKeys = async () =>
    (await page.evaluate(() => Object.keys(localStorage))).filter((key) =>
      memberKeyPattern.test(key),
    );
  await expect.poll(listMemberKeys).not.toEqual([]);

  await openSettings(page);
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('What is erased')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Your data is deleted.')).toBeVisible();
  expect(await listMemberKeys()).toEqual([]);
});
