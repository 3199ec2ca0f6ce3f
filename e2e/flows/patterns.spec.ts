import { expect, test } from '../support/fixtures';
import {
  applyFilters,
  getPatternRow,
  getPatternRows,
  openFilters,
  openPattern,
  searchPatterns,
} from '../support/patterns';

test('acceptance 1: signing in shows results on the Patterns tab', async ({
  page,
  signInWithConsent,
}) => {
  await signInWithConsent('wren');

  await expect(page.getByRole('heading', { name: 'Patterns' })).toBeVisible();
  await expect(getPatternRow(page, 'Ember Star Beanie')).toBeVisible();
});

test('acceptance 2: "hat" with Hats and DK lists only DK hats', async ({ page, signIn }) => {
  await signIn();
  await searchPatterns(page, 'hat');

  const response = page.waitForResponse(/\/patterns\?.*weight=dk/);
  await applyFilters(page, ['Hats', 'DK']);
  const { items, total } = await (await response).json();

  await expect(page.getByText(`${total} patterns`)).toBeVisible();
  await expect(getPatternRows(page).first()).toBeVisible();
  await expect(getPatternRows(page).filter({ hasNotText: '· Hat · DK' })).toHaveCount(0);
  const actual = new Set(items.map((item) => `${item.category} ${item.weight.label}`));
  expect(actual).toEqual(new Set(['Hat DK']));
});

test('acceptance 3: Yarn weight dragged above Category is first after a restart', async ({
  page,
  signIn,
  restartApp,
}) => {
  await signIn();
  await openFilters(page);
  const handles = page.getByRole('button', { name: /^Move / });
  const target = (await handles.first().boundingBox())!;

  await page.getByRole('button', { name: 'Move Yarn weight' }).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Moving Yarn weight' }).waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName('Move Yarn weight');

  await restartApp();
  await openFilters(page);
  await expect(handles.first()).toHaveAccessibleName('Move Yarn weight');
});

test('acceptance 5: 600 yd of DK is "In your stash" for a 500 yd pattern', async ({
  page,
  signIn,
}) => {
  await signIn();

  await openPattern(page, 'Lantern Scarf');

  await expect(
    page.getByRole('button', { name: 'Brook Merino, In your stash, Sea Glass · 600 yd' }),
  ).toBeVisible();
});

test('"Fits my stash" lists only patterns that the stash covers', async ({ page, signIn }) => {
  await signIn();

  await page.getByRole('checkbox', { name: 'Fits my stash' }).click();

  await expect(page.getByText('Popular now', { exact: true })).toBeVisible();
  await expect(getPatternRows(page).first()).toBeVisible();
  await expect(getPatternRows(page).filter({ hasNotText: 'In your stash' })).toHaveCount(0);
});

test('"In my library" lists nothing for a member with an empty library', async ({
  page,
  signIn,
}) => {
  await signIn('newbie');

  await page.getByRole('checkbox', { name: 'In my library' }).click();

  await expect(page.getByText('No patterns match; remove a filter.')).toBeVisible();
});
