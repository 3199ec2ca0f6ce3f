import { expect, type Page } from '@playwright/test';

import { getButton } from './projects';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Opens an entry of the menu on the Favorites tab. */
export async function openFavoritesMenuItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'Favorites');
  await getButton(page, 'Import and backup').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Ends on the import's summary. */
export async function importFavorites(page: Page): Promise<void> {
  await openFavoritesMenuItem(page, 'Import from Ravelry');
  await getButton(page, 'Start import').click();
  await expect(getButton(page, 'Done')).toBeVisible({ timeout: 60_000 });
}

/** On the Backup screen. Returns the path of the saved file. */
export async function saveBackup(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  return (await download).path();
}

/** On the Backup screen. */
export async function chooseBackup(page: Page, path: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a backup file').click();
  await (await fileChooser).setFiles(path);
}
