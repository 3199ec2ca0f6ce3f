import { readFile, writeFile } from 'node:fs/promises';

import { resolveFromRoot } from '../../scripts/paths';
import {
  chooseBackup,
  importFavorites,
  openFavoritesMenuItem,
  openTab,
  saveBackup,
} from '../support/favorites';
import { expect, test } from '../support/fixtures';
import { getButton, openProject } from '../support/projects';

/** The seed has a favorite designer, yarn brand and stash entry. */
const UNSUPPORTED_FAVORITE_COUNT = 3;

test('acceptance 10: a tag finds a favorite project, which outlives its bundle', async ({
  page,
  signIn,
  restartApp,
}) => {
  const projectRow = getButton(page, /, Project by wren$/);
  const patternRow = getButton(page, /^Ember Star Beanie, Pattern by /);
  await signIn('wren');
  await getButton(page, 'Add Ember Star Beanie to favorites').click();
  await openProject(page, 'Winter socks');
  await getButton(page, 'Add Winter socks to favorites').first().click();
  await getButton(page, 'Organize').click();
  await page.getByLabel('Add a tag').fill('gift');
  await getButton(page, 'New bundle').click();
  await page.getByLabel('Bundle name').fill('Xmas');
  await getButton(page, 'Create').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').first().click();

  await openTab(page, 'Favorites');
  await expect(patternRow).toBeVisible();
  await page.getByRole('checkbox', { name: 'gift' }).click();
  await expect(projectRow).toBeVisible();
  await expect(patternRow).toBeHidden();

  await openTab(page, 'Bundles');
  await getButton(page, 'Xmas, 1 favorite').click();
  await getButton(page, 'Bundle options').click();
  await getButton(page, 'Delete bundle').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No bundles yet')).toBeVisible();
  await restartApp();
  await openTab(page, 'Favorites');
  await projectRow.click();
  await expect(getButton(page, 'Add photo')).toBeVisible();
});

test('a backup with a byte-order mark and CRLF restores everything after a reinstall', async ({
  page,
  signIn,
}, testInfo) => {
  await signIn('wren');
  await importFavorites(page);
  await getButton(page, 'Done').click();
  await openFavoritesMenuItem(page, 'Back up or restore');
  const expected = JSON.parse(await readFile(await saveBackup(page), 'utf8'));
  const editedPath = testInfo.outputPath('backup.json');
  await writeFile(
    editedPath,
    `\uFEFF${JSON.stringify(expected, null, 2).replaceAll('\n', '\r\n')}`,
  );

  await page.evaluate(() => localStorage.clear());
  await signIn('wren');
  await openFavoritesMenuItem(page, 'Back up or restore');
  await chooseBackup(page, editedPath);
  await expect(page.getByRole('dialog')).toContainText('37 favorites');
  await getButton(page, 'Restore').click();

  const actual = JSON.parse(await readFile(await saveBackup(page), 'utf8'));
  expect(actual.stores).toEqual(expected.stores);
});

test('two accounts on one device see none of each other’s favorites', async ({
  page,
  signIn,
  answerConsent,
}) => {
  async function switchAccount(username: string): Promise<void> {
    await getButton(page, 'Settings').last().click();
    await getButton(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await answerConsent(getButton(page, /^Sign in/), `Approve as ${username}`);
  }
  await signIn('wren');
  await importFavorites(page);
  await getButton(page, 'Done').click();

  await switchAccount('newbie');
  await getButton(page, 'Add Ember Star Beanie to favorites').click();
  await openTab(page, 'Favorites');
  await expect(page.getByText('1 favorite · Saved on this phone')).toBeVisible();
  await expect(page.getByText('Make this one for Mum.')).toHaveCount(0);
  await getButton(page, 'Remove Ember Star Beanie from favorites').last().click();

  await switchAccount('wren');
  await openTab(page, 'Favorites');
  await expect(page.getByText('37 favorites · Saved on this phone')).toBeVisible();
});

test('a repeated import of thousands of favorites adds nothing', async ({
  page,
  signIn,
  stack,
}) => {
  const { accessToken } = await signIn('hoarder');
  const response = await page.request.get(`${stack.apiUrl}/favorites?page=1`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  const expectedCount = (await response.json()).totalCount - UNSUPPORTED_FAVORITE_COUNT;
  await importFavorites(page);
  await getButton(page, 'Done').click();

  await importFavorites(page);

  await expect(page.getByText('You’re up to date')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText(`${expectedCount.toLocaleString('en-US')} favorites`)).toBeVisible();
});

test('the restore summary names the other account that a backup came from', async ({
  page,
  signIn,
}) => {
  await signIn('newbie');
  await openFavoritesMenuItem(page, 'Back up or restore');

  await chooseBackup(page, resolveFromRoot('test/fixtures/version1/backup.json'));

  await expect(page.getByRole('dialog')).toContainText('This backup is from wren’s account');
});
