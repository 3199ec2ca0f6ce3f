import { expect, test } from '../support/screenshotFixtures';
import { getRow, goBack, openStashEntry, openYarnsTab, sendLink } from '../support/yarnsTab';

test('stash', async ({ page, signIn, captureScreen, setOffline }) => {
  await signIn('wren');
  await openYarnsTab(page);
  await expect(page.getByText(/^38 yarns/)).toBeVisible();
  await captureScreen('stash');

  await page.getByRole('button', { name: 'Sort' }).click();
  await captureScreen('stash-sort');
  await page.getByRole('radio', { name: 'Most yardage' }).click();
  await page.getByRole('radio', { name: 'Worsted', exact: true }).click();
  await expect(page.getByText('In a project')).toBeVisible();
  await captureScreen('stash-weight');

  await page.getByRole('searchbox', { name: 'Search my stash' }).fill('qiviut');
  await expect(page.getByText('Nothing in your stash matches.')).toBeVisible();
  await captureScreen('stash-no-match');
  await page.getByRole('button', { name: 'Show whole stash' }).click();

  await setOffline(true);
  await openStashEntry(page, 'Handspun');
  await expect(page.getByRole('button', { name: 'Pattern ideas' })).toBeVisible();
  await captureScreen('stash-detail-offline');
  await goBack(page);
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('radio', { name: 'DK', exact: true }).click();
  await captureScreen('stash-offline');
});

test('stash detail and pattern ideas', async ({ page, signIn, captureScreen }) => {
  const ideasButton = page.getByRole('button', { name: 'Pattern ideas' });
  await signIn('wren');
  await openYarnsTab(page);
  await openStashEntry(page, 'Brook Merino');
  await expect(getRow(page, 'Ember Star Beanie')).toBeVisible();
  await captureScreen('stash-detail');
  await page.getByRole('button', { name: 'Edit on Ravelry' }).scrollIntoViewIfNeeded();
  await captureScreen('stash-detail-scrolled');
  await goBack(page);

  await openStashEntry(page, 'Meadow DK');
  await ideasButton.click();
  await page.getByRole('checkbox', { name: 'Smaller sizes too' }).click();
  await expect(page.getByRole('button', { name: /Fits up to/ }).first()).toBeVisible();
  await captureScreen('pattern-ideas-stash');
  await goBack(page);
  await goBack(page);

  await openStashEntry(page, 'Harbor Worsted');
  await expect(page.getByText('left after your projects')).toBeVisible();
  await captureScreen('stash-detail-allocated');
  await goBack(page);

  await openStashEntry(page, 'Mystery cone');
  await expect(page.getByRole('button', { name: 'Edit on Ravelry' })).toBeVisible();
  await captureScreen('stash-detail-no-weight');
  await ideasButton.click();
  await expect(page.getByRole('heading', { name: 'Weight unknown' })).toBeVisible();
  await captureScreen('pattern-ideas-weight-unknown');
});

test('yarn search and detail', async ({ page, signIn, captureScreen }) => {
  await signIn('wren');
  await openYarnsTab(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText('60 yarns')).toBeVisible();
  await captureScreen('yarn-search');

  await page.getByRole('searchbox', { name: 'Search yarns' }).fill('brook merino');
  await getRow(page, 'Brook Merino').click();
  await expect(getRow(page, 'First Frost')).toBeVisible();
  await captureScreen('yarn-detail');
  await page.getByRole('button', { name: 'More skeins' }).click();
  await expect(getRow(page, 'Ember Star Beanie')).toBeVisible();
  await captureScreen('yarn-detail-ideas');
  await page.getByRole('button', { name: 'View on Ravelry' }).scrollIntoViewIfNeeded();
  await captureScreen('yarn-detail-scrolled');
  await page.getByRole('button', { name: 'Pattern ideas' }).click();
  await expect(page.getByRole('checkbox', { name: 'Free' })).toBeVisible();
  await captureScreen('pattern-ideas-yarn');
  await goBack(page);
  await goBack(page);

  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByRole('checkbox', { name: 'DK' }).click();
  await captureScreen('yarn-filters');
  await page.getByRole('button', { name: 'More: Company' }).click();
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: /^Cairn/ })
    .click();
  await captureScreen('yarn-filters-company');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
  const response = page.waitForResponse(/query=qiviut/);
  await page.getByRole('searchbox', { name: 'Search yarns' }).fill('qiviut');
  await response;
  await expect(page.getByText('No yarns match; remove a filter.')).toBeVisible();
  await captureScreen('yarn-search-empty');
});

test('empty stash and links', async ({ page, signIn, ravelry, captureScreen, setOffline }) => {
  await signIn('newbie');
  await openYarnsTab(page);
  await expect(page.getByText('Your stash is empty on the community.')).toBeVisible();
  await captureScreen('stash-empty');

  await sendLink(page, 'https://www.ravelry.com/patterns/library/no-such-pattern');
  await expect(page.getByText('Couldn’t open this link')).toBeVisible();
  await captureScreen('link-not-found');
  await goBack(page);

  await ravelry.injectFault({ route: 'GET /ravel.me/{code}', hang: true });
  await sendLink(page, 'ravel.me/night-ferry');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('link-loading');
  await goBack(page);

  await setOffline(true);
  await sendLink(page, 'https://www.ravelry.com/yarns/library/cairn-woollen-mill-fellside-dk');
  await expect(page.getByText('This link will open when you’re back online.')).toBeVisible();
  await captureScreen('link-offline');
  await goBack(page);
  await page.getByRole('button', { name: 'Browse yarns' }).click();
  await captureScreen('yarn-search-offline');

  await setOffline(false);
  await page.getByRole('searchbox', { name: 'Search yarns' }).fill('mill ends');
  await getRow(page, 'Heritage Mill Ends').click();
  await expect(page.getByRole('button', { name: 'View on Ravelry' })).toBeVisible();
  await captureScreen('yarn-detail-sparse');
});

test('loading and server errors', async ({ page, signIn, ravelry, captureScreen }) => {
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  const errorHeading = page.getByRole('heading', { name: 'That didn’t load' });
  await ravelry.injectFault({
    route: 'GET /people/{username}/stash/unified/list.json',
    status: 500,
  });
  await ravelry.injectFault({ route: 'GET /yarns/search.json', status: 500 });
  await signIn('wren');
  await openYarnsTab(page);
  await expect(errorHeading).toBeVisible();
  await captureScreen('stash-error');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(errorHeading).toBeVisible();
  await captureScreen('yarn-search-error');

  await ravelry.clearFaults();
  await ravelry.injectFault({ route: 'GET /yarns/search.json', hang: true, count: 1 });
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await expect(skeleton).toBeVisible();
  await captureScreen('yarn-search-loading');

  await ravelry.injectFault({ route: 'GET /yarns/{id}.json', status: 500 });
  await ravelry.injectFault({ route: 'GET /patterns/search.json', status: 500 });
  await page.getByRole('searchbox', { name: 'Search yarns' }).fill('brook merino');
  await getRow(page, 'Brook Merino').click();
  await page.getByText('Ideas couldn’t be loaded.').scrollIntoViewIfNeeded();
  await captureScreen('yarn-detail-error');
  await page.getByRole('button', { name: 'Pattern ideas' }).click();
  await expect(errorHeading).toBeVisible();
  await captureScreen('pattern-ideas-error');
});
