import { resolveFromRoot } from '../../scripts/paths';
import {
  chooseBackup,
  importFavorites,
  openFavoritesMenuItem,
  openTab,
  saveBackup,
} from '../support/favorites';
import { getButton } from '../support/projects';
import { expect, test } from '../support/screenshotFixtures';

test('favorites import', async ({ page, signIn, ravelry, captureScreen }) => {
  await signIn('wren');
  await openTab(page, 'Favorites');
  await captureScreen('favorites-empty');
  await openTab(page, 'Bundles');
  await captureScreen('favorites-bundles-empty');

  await openFavoritesMenuItem(page, 'Import from Ravelry');
  await expect(getButton(page, 'Start import')).toBeVisible();
  await captureScreen('favorites-import');
  await ravelry.injectFault({ route: 'GET /people/wren/favorites/list.json', status: 503 });
  await getButton(page, 'Start import').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('favorites-import-failed');

  await ravelry.clearFaults();
  await ravelry.injectFault({ route: 'GET /people/wren/bundles/list.json', hang: true });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Reading favorites: 40 of 40')).toBeVisible();
  await captureScreen('favorites-import-running');
});

test('favorites and bundles', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await importFavorites(page);
  await captureScreen('favorites-import-summary');
  await getButton(page, 'Done').click();
  await captureScreen('favorites');

  await getButton(page, 'Edit Ember Star Beanie').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen('favorites-editor');
  await page.getByLabel('Add a tag').fill('a tag that is longer than the limit,');
  await getButton(page, 'New bundle').click();
  await page.getByLabel('Bundle name').fill('XMAS');
  await getButton(page, 'Create').click();
  await expect(page.getByText('You already have a bundle')).toBeVisible();
  await captureScreen('favorites-editor-errors');
  await page.getByLabel('Bundle name').fill('Baby shower');
  await getButton(page, 'Create').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await openTab(page, 'Bundles');
  await captureScreen('favorites-bundles');
  await getButton(page, /^Baby shower/).click();
  await expect(page.getByText('This bundle is empty')).toBeVisible();
  await captureScreen('favorites-bundle-empty');
  await getButton(page, 'Choose favorites').click();
  await page.getByRole('checkbox', { name: 'Ember Star Beanie' }).click();
  await page.getByRole('checkbox', { name: 'Harbor Socks' }).click();
  await captureScreen('favorites-bundle-picker');
  await getButton(page, 'Done').click();
  await captureScreen('favorites-bundle');
  await getButton(page, 'Bundle options').click();
  await getButton(page, 'Delete bundle').click();
  await captureScreen('favorites-bundle-delete');
  await getButton(page, 'Delete').click();

  await openTab(page, 'All');
  await setOffline(true);
  await page.getByRole('checkbox', { name: 'gift' }).click();
  await getButton(page, 'Remove Ember Star Beanie from favorites').click();
  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
  await captureScreen('favorites-offline-undo');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search names, notes and tags' }).fill('teapot');
  await expect(page.getByText('No favorites match')).toBeVisible();
  await captureScreen('favorites-no-match');
});

test('a favorite before its record has loaded', async ({
  page,
  signIn,
  ravelry,
  setOffline,
  captureScreen,
}) => {
  await signIn('wren');
  await importFavorites(page);
  await getButton(page, 'Done').click();
  await ravelry.sendControl('latency', { milliseconds: 15_000 });
  await page.getByRole('tablist', { name: 'Show' }).getByRole('tab', { name: 'Yarns' }).click();
  await getButton(page, /, Yarn by /)
    .first()
    .click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('favorites-detail-loading');
  await setOffline(true);
  await expect(page.getByText('More details will load')).toBeVisible();
  await captureScreen('favorites-detail-offline');
});

test('favorites with long text', async ({ page, signIn, captureScreen }) => {
  const bundleName = 'Everything to finish before the winter craft fair';
  await signIn('wren');
  await getButton(page, 'Add Ember Star Beanie to favorites').click();
  await getButton(page, 'Organize').click();
  await page.getByLabel('Note').fill('母への贈り物。Go up a needle size for the crown. '.repeat(6));
  await page.getByLabel('Add a tag').fill('stranded-colorwork-for-winters, 帽子, gift,');
  await getButton(page, 'New bundle').click();
  await page.getByLabel('Bundle name').fill(bundleName);
  await getButton(page, 'Create').click();
  await page.getByRole('checkbox', { name: bundleName }).scrollIntoViewIfNeeded();
  await captureScreen('favorites-long-editor');
  await getButton(page, 'Save').click();

  await openTab(page, 'Favorites');
  await captureScreen('favorites-long');
  await openTab(page, 'Bundles');
  await captureScreen('favorites-long-bundles');
  await getButton(page, `${bundleName}, 1 favorite`).click();
  await getButton(page, 'Bundle options').click();
  await captureScreen('favorites-long-bundle-menu');
});

test('backup', async ({ page, signIn, captureScreen }) => {
  await signIn('wren');
  await importFavorites(page);
  await getButton(page, 'Done').click();
  await openFavoritesMenuItem(page, 'Back up or restore');
  const backupPath = await saveBackup(page);
  await captureScreen('backup');
  await chooseBackup(page, resolveFromRoot('package.json'));
  await expect(page.getByText('isn’t a Woolwren backup')).toBeVisible();
  await captureScreen('backup-rejected');

  await signIn('newbie');
  await openFavoritesMenuItem(page, 'Back up or restore');
  await chooseBackup(page, backupPath);
  await expect(page.getByText('37 favorites')).toBeVisible();
  await captureScreen('backup-summary');
  await getButton(page, 'Restore').click();
  await captureScreen('backup-restored');
});
