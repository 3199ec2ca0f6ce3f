import type { Page } from '@playwright/test';

import { openSockBoard } from '../support/boards';
import { openSegment } from '../support/library';
import { getPatternRow } from '../support/patterns';
import { getButton } from '../support/projects';
import { expect, test } from '../support/screenshotFixtures';
import { getRow, openStashEntry, openYarnsTab } from '../support/yarnsTab';

interface Scene {
  name: string;
  /** Matches the API path of the screen's main request. */
  pathPattern: RegExp;
  open: (page: Page) => Promise<void>;
}

/** The screens whose request states the other scenes leave out. */
const SCENES: Scene[] = [
  {
    name: 'boards',
    pathPattern: /^\/boards$/,
    open: (page) => page.getByRole('tab', { name: 'Boards' }).click(),
  },
  { name: 'board', pathPattern: /^\/boards\/\d+\/topics$/, open: openSockBoard },
  { name: 'library', pathPattern: /^\/library$/, open: (page) => openSegment(page, 'Library') },
  { name: 'stash', pathPattern: /^\/stash$/, open: openYarnsTab },
  {
    name: 'stash-detail',
    pathPattern: /^\/stash\/\d+$/,
    open: async (page) => {
      await openYarnsTab(page);
      await openStashEntry(page, 'Mystery cone');
    },
  },
  {
    name: 'pattern-filters',
    pathPattern: /^\/patterns\/filters$/,
    open: (page) => getButton(page, /^Filters/).click(),
  },
  {
    name: 'pattern-detail',
    pathPattern: /^\/patterns\/\d+$/,
    open: (page) => getPatternRow(page, 'Ember Star Beanie').click(),
  },
  {
    name: 'pattern-files',
    pathPattern: /^\/patterns\/\d+\/files$/,
    open: async (page) => {
      await getPatternRow(page, 'Ember Star Beanie').click();
      await getButton(page, 'PDF').click();
    },
  },
  {
    name: 'pattern-ideas',
    pathPattern: /^\/patterns$/,
    open: async (page) => {
      await openYarnsTab(page);
      await openStashEntry(page, 'Meadow DK');
      await getButton(page, 'Pattern ideas').click();
    },
  },
  {
    name: 'yarn-filters',
    pathPattern: /^\/yarns\/filters$/,
    open: async (page) => {
      await openYarnsTab(page);
      await page.getByRole('tab', { name: 'Search' }).click();
      await getButton(page, /^Filters/).click();
    },
  },
  {
    name: 'yarn-detail',
    pathPattern: /^\/yarns\/\d+$/,
    open: async (page) => {
      await openYarnsTab(page);
      await page.getByRole('tab', { name: 'Search' }).click();
      await getRow(page, 'Picnic Thread').click();
    },
  },
];

for (const { name, pathPattern, open } of SCENES) {
  test(`request states of ${name}`, async ({ page, signIn, setOffline, captureScreen }) => {
    let releaseRequests = (): void => {};
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await page.route(
      ({ pathname }) => pathPattern.test(pathname),
      async (route) => {
        await release;
        await route.fulfill({ status: 502, json: { code: 'upstream_unavailable', message: '' } });
      },
    );

    await signIn('wren');
    await open(page);
    await page.getByRole('progressbar', { name: 'Loading' }).last().scrollIntoViewIfNeeded();
    await captureScreen(`states-${name}-loading`);

    releaseRequests();
    const retryButton = getButton(page, 'Retry').first();
    await retryButton.scrollIntoViewIfNeeded();
    await captureScreen(`states-${name}-error`);

    await retryButton.dispatchEvent('click');
    await setOffline(true);
    await expect(
      page
        .getByText(/back online|opens offline/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
    await captureScreen(`states-${name}-offline`);
  });
}
