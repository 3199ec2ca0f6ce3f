import type { Locator, Page } from '@playwright/test';

/** A result's name is "<pattern>, by <designer>, <craft · category · weight>, <price>[, <fit>]". */
export function getPatternRows(page: Page): Locator {
  return page.getByRole('button', { name: /, by .+ · / });
}

export function getPatternRow(page: Page, patternName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${patternName}, by `) }).first();
}

export async function searchPatterns(page: Page, query: string): Promise<void> {
  const searchBox = page.getByRole('searchbox', { name: 'Search patterns' });
  await searchBox.fill(query);
  await searchBox.press('Enter');
}

export async function openPattern(page: Page, patternName: string): Promise<void> {
  await searchPatterns(page, patternName);
  await getPatternRow(page, patternName).click();
  await page.getByRole('button', { name: 'View on Ravelry' }).waitFor();
}

export async function openFilters(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('button', { name: 'Move Category' }).waitFor();
}

export async function applyFilters(page: Page, optionLabels: string[]): Promise<void> {
  await openFilters(page);
  for (const name of optionLabels) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
}
