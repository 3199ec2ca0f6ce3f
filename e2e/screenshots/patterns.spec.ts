import type { Page } from '@playwright/test';

import {
  applyFilters,
  getPatternRow,
  getPatternRows,
  openFilters,
  openPattern,
  searchPatterns,
} from '../support/patterns';
import { expect, test } from '../support/screenshotFixtures';

const SEARCH_ROUTE = 'GET /patterns/search.json';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function waitForResults(page: Page): Promise<void> {
  await expect(getPatternRows(page).first()).toBeVisible();
  await expect(page.getByText('Searching…')).toBeHidden();
}

/** Scrolls the section `title` to just below the header. */
async function scrollToSection(page: Page, title: string): Promise<void> {
  await page.getByRole('heading', { name: title }).evaluate((heading) => {
    heading.style.scrollMarginTop = '72px';
    heading.scrollIntoView();
  });
  await expect(page.getByText('Checking…')).toHaveCount(0);
}

test('search and filters', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await expect(getPatternRow(page, 'Ember Star Beanie')).toContainText('In your stash');
  await captureScreen('patterns-popular');

  await pressButton(page, 'Show as grid');
  await captureScreen('patterns-grid');
  await pressButton(page, 'Show as list');

  await pressButton(page, 'Sort');
  await captureScreen('patterns-sort');
  await page.getByRole('radio', { name: 'Best match' }).click();

  await searchPatterns(page, 'hat');
  await applyFilters(page, ['Hats', 'DK']);
  await waitForResults(page);
  await captureScreen('patterns-filtered');

  await openFilters(page);
  await captureScreen('patterns-filters');
  await pressButton(page, 'All categories');
  await captureScreen('patterns-category-tree');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move Yarn weight');
  await captureScreen('patterns-move-menu');
  await pressButton(page, 'Move to top');
  await page.getByText(/^Hold a handle/).scrollIntoViewIfNeeded();
  await captureScreen('patterns-filters-end');
  await pressButton(page, 'Show results');

  await searchPatterns(page, 'lace balaclava');
  await page.getByText('No patterns match; remove a filter.').waitFor();
  await captureScreen('patterns-empty');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Clear search');
  await page.getByRole('searchbox').focus();
  await page.getByText('Recent searches').waitFor();
  await captureScreen('patterns-recent');

  await pressButton(page, 'Yarn weight');
  await captureScreen('patterns-group-sheet');
  await pressButton(page, 'Show results');

  await page.getByRole('checkbox', { name: 'Fits my stash' }).click();
  await page.getByRole('checkbox', { name: 'Smaller sizes too' }).click();
  await searchPatterns(page, 'pullover');
  await waitForResults(page);
  await captureScreen('patterns-fits-stash');

  await page.getByRole('checkbox', { name: 'Fits my stash' }).click();
  await pressButton(page, 'Clear search');
  await page.getByRole('checkbox', { name: 'In my library' }).click();
  await page.getByText(/^\d{1,2} patterns/).waitFor();
  await captureScreen('patterns-in-library');
});

test('pattern detail', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await openPattern(page, 'Ember Star Beanie');
  await page.getByText(/^Suggested · \d/).waitFor();
  await captureScreen('pattern-detail');

  await pressButton(page, /^Photo 1 of/);
  await captureScreen('pattern-photo-viewer');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Adult M' }).click();
  await scrollToSection(page, 'Yarn needed');
  await captureScreen('pattern-yarn-needed');
  await scrollToSection(page, 'Details');
  await captureScreen('pattern-notes');
  await pressButton(page, 'Back');

  await openPattern(page, 'Night Ferry');
  await scrollToSection(page, 'Yarn needed');
  await captureScreen('pattern-allocated-yarn');
});

test('patterns with missing or long data', async ({ page, signIn, captureScreen }) => {
  await signIn('hoarder');
  await openPattern(page, 'Long Shore Pullover');
  await scrollToSection(page, 'Yarn needed');
  await captureScreen('pattern-large-stash');
  await pressButton(page, /^See all \d+ yarns/);
  await page.getByText(/yd needed/).waitFor();
  await expect(page.getByText('Checking…').first()).not.toBeInViewport();
  await captureScreen('pattern-stash-matches');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  for (const [sceneName, patternName] of [
    ['no-photo', 'Plain Watch Cap'],
    ['long-name', 'The Extraordinarily Cozy'],
    ['no-weight', 'Odds and Ends Scarf'],
  ]) {
    await searchPatterns(page, patternName);
    const row = page.getByRole('button', { name: new RegExp(`^${patternName}`) }).first();
    await row.waitFor();
    await waitForResults(page);
    await captureScreen(`patterns-${sceneName}`);
    await row.click();
    await page.getByRole('button', { name: 'View on Ravelry' }).waitFor();
    await captureScreen(`pattern-${sceneName}`);
    await pressButton(page, 'Back');
  }
});

test('loading, error and offline', async ({ page, signIn, ravelry, setOffline, captureScreen }) => {
  await ravelry.injectFault({ route: SEARCH_ROUTE, hang: true });
  await signIn();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('patterns-loading');

  await ravelry.clearFaults();
  await ravelry.injectFault({ route: SEARCH_ROUTE, status: 500 });
  await searchPatterns(page, 'socks');
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await captureScreen('patterns-error');

  await ravelry.clearFaults();
  await page.getByRole('button', { name: 'Retry' }).first().click();
  await waitForResults(page);
  await setOffline(true);
  await page.getByRole('alert').getByText('Offline').waitFor();
  await captureScreen('patterns-offline');

  await getPatternRows(page).last().click();
  await page.getByRole('heading', { name: 'Yarn needed' }).waitFor();
  await captureScreen('pattern-offline');
  await pressButton(page, 'Back');

  await searchPatterns(page, 'shawl');
  await page.getByText(/isn’t saved on your phone/).waitFor();
  await captureScreen('patterns-offline-uncached');
});
