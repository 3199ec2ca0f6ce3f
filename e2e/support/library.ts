import { expect, type Locator, type Page } from '@playwright/test';

import { openPattern } from './patterns';
import { getButton, openProjectsTab } from './projects';

export async function openSegment(page: Page, name: 'Queue' | 'Library'): Promise<void> {
  await openProjectsTab(page);
  await page.getByRole('tab', { name }).click();
}

/** Starts on the Patterns tab. */
export async function openPatternPdf(page: Page, patternName: string): Promise<void> {
  await openPattern(page, patternName);
  await getButton(page, 'PDF').click();
}

export async function expectPdfPage(page: Page, pageNumber: number): Promise<void> {
  await expect(getButton(page, `Page ${pageNumber} of 4`)).toBeVisible();
  await expect(page.getByRole('img', { name: `PDF page ${pageNumber}` })).toBeInViewport();
}

export async function scrollToPdfPage(page: Page, pageNumber: number): Promise<void> {
  await page
    .getByRole('img', { name: `PDF page ${pageNumber}` })
    .evaluate((element) => element.scrollIntoView());
  await expectPdfPage(page, pageNumber);
}

export function getRowGuide(page: Page): Locator {
  return page.getByRole('slider', { name: 'Row guide' });
}

async function getRowGuideTop(page: Page): Promise<number> {
  const box = await getRowGuide(page).boundingBox();
  if (!box) throw new Error('The row guide is not visible');
  return Math.round(box.y);
}

/** The center of the row guide, as a fraction of the height of the page under it. */
export async function getGuidedRow(page: Page, pageNumber: number): Promise<number> {
  const guideBox = await getRowGuide(page).boundingBox();
  const pageBox = await page.getByRole('img', { name: `PDF page ${pageNumber}` }).boundingBox();
  if (!guideBox || !pageBox) throw new Error(`The guide or page ${pageNumber} is not visible`);
  return (guideBox.y + guideBox.height / 2 - pageBox.y) / pageBox.height;
}

/** Double-taps the page above the row guide, and waits until it has twice its size. */
export async function zoomGuidedPage(page: Page, pageNumber: number): Promise<void> {
  const image = page.getByRole('img', { name: `PDF page ${pageNumber}` });
  const getHeight = async (): Promise<number> => (await image.boundingBox())?.height ?? 0;
  const initialHeight = await getHeight();
  await page.mouse.dblclick(40, (await getRowGuideTop(page)) - 10);
  await expect.poll(getHeight).toBeCloseTo(2 * initialHeight, 0);
}

export async function dragRowGuide(page: Page, offsetY: number): Promise<void> {
  await getRowGuide(page).hover();
  const startY = (await getRowGuideTop(page)) + 22;
  await page.mouse.move(100, startY);
  await page.mouse.down();
  await page.mouse.move(100, startY + offsetY, { steps: 20 });
  await page.mouse.up();
}

/** The names of the queue's entries, in order. */
export async function listQueueNames(page: Page): Promise<string[]> {
  const labels = await getButton(page, /^\d+\. /).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel ?? ''),
  );
  return labels.sort().map((label) => label.replace(/^\d+\. ([^,]+).*$/, '$1'));
}
