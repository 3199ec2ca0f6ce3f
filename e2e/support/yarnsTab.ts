import type { Locator, Page } from '@playwright/test';

import { INCOMING_LINK_EVENT } from '../../dev/preview/controls';

export async function openYarnsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Yarns' }).click();
}

export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).first();
}

export async function openStashEntry(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search my stash' }).fill(name);
  await getRow(page, name).click();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Delivers `text` as another app or the share sheet would. */
export async function sendLink(page: Page, text: string): Promise<void> {
  await page.evaluate(
    ({ eventName, detail }) => dispatchEvent(new CustomEvent(eventName, { detail })),
    { eventName: INCOMING_LINK_EVENT, detail: text },
  );
}
