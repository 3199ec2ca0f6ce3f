import { expect, test } from '../support/fixtures';
import { getRow, openStashEntry, openYarnsTab } from '../support/yarnsTab';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60_000;

test('acceptance 6: a stash entry with no weight shows "weight unknown" and runs no search', async ({
  page,
  signIn,
}) => {
  await signIn('wren');
  await expect(getRow(page, 'Ember Star Beanie')).toBeVisible();
  await openYarnsTab(page);
  const searchUrls: string[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    // The Patterns tab may still be prefetching its next page.
    if (pathname === '/patterns' && !searchParams.has('cursor')) searchUrls.push(request.url());
  });
  await openStashEntry(page, 'Mystery cone');

  await page.getByRole('button', { name: 'Pattern ideas' }).click();

  await expect(page.getByRole('heading', { name: 'weight unknown' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit on Ravelry' })).toBeVisible();
  expect(searchUrls).toEqual([]);
});

test('a stash of 2,000 entries is searchable at a launch after 30 days offline', async ({
  page,
  signIn,
  setOffline,
  restartApp,
}) => {
  await signIn('hoarder');
  await openYarnsTab(page);
  await expect(page.getByText(/^2,000 yarns/)).toBeVisible();
  await setOffline(true);
  await page.clock.setSystemTime(Date.now() + THIRTY_DAYS_MS);

  await restartApp();
  await openYarnsTab(page);

  await expect(page.getByText(/^2,000 yarns/)).toBeVisible();
  await openStashEntry(page, 'Brook Merino');
  await expect(page.getByRole('heading', { name: 'Brook Merino' })).toBeVisible();
});
