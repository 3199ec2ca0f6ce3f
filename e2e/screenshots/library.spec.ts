import type { Page } from '@playwright/test';

import { DISK_STATE_KEY } from '../../dev/preview/controls';
import { CounterPage } from '../support/counterPage';
import {
  dragRowGuide,
  expectPdfPage,
  openPatternPdf,
  openSegment,
  scrollToPdfPage,
  zoomGuidedPage,
} from '../support/library';
import { getButton, openProject } from '../support/projects';
import { expect, test } from '../support/screenshotFixtures';

const STORAGE_ROUTE = 'GET /storage/{id}/{filename}';
const QUEUE_ROUTE = 'GET /people/{username}/queue/list.json';

test.describe.configure({ timeout: 240_000 });

async function goBack(page: Page, count = 1): Promise<void> {
  for (let index = 0; index < count; index += 1) await getButton(page, 'Back').click();
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('queue and library', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn();
  await openSegment(page, 'Queue');
  await waitForText(page, 'In your stash');
  await captureScreen('library-queue');
  await getButton(page, 'Move or remove First Frost').click();
  await captureScreen('library-queue-menu');
  await getButton(page, 'Remove from queue').click();
  await captureScreen('library-queue-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reorder').click();
  await captureScreen('library-queue-reorder');
  await getButton(page, 'Done').click();
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 3000);
  await waitForText(page, 'No linked pattern');
  await setOffline(true);
  await captureScreen('library-queue-end-offline');
  await openSegment(page, 'Library');
  await waitForText(page, /isn’t saved on your phone/);
  await captureScreen('library-list-offline');
  await setOffline(false);
  await waitForText(page, 'Night Ferry');
  await captureScreen('library-list');
  await page.getByRole('searchbox', { name: 'Search your library' }).fill('teapot');
  await waitForText(page, /^Nothing in your library/);
  await captureScreen('library-list-no-match');
});

test('empty lists', async ({ page, signIn, ravelry, captureScreen }) => {
  await signIn('newbie');
  await ravelry.injectFault({ route: QUEUE_ROUTE, status: 500, delayMilliseconds: 2000 });
  await openSegment(page, 'Queue');
  await captureScreen('library-queue-loading');
  await waitForText(page, 'That didn’t load');
  await captureScreen('library-queue-error');
  await ravelry.clearFaults();
  await getButton(page, 'Retry').last().click();
  await waitForText(page, 'Your queue is empty');
  await captureScreen('library-queue-empty');
  await openSegment(page, 'Library');
  await waitForText(page, 'Your library is empty');
  await captureScreen('library-list-empty');
  await getButton(page, 'Settings').last().click();
  await getButton(page, /^Downloaded PDFs/).click();
  await captureScreen('library-downloads-empty');
});

test('getting a PDF', async ({
  page,
  signIn,
  ravelry,
  answerConsent,
  setOffline,
  captureScreen,
}) => {
  await signIn();
  await openPatternPdf(page, 'Tideline Toque');
  await waitForText(page, /must be purchased/);
  await captureScreen('pdf-purchase');
  await goBack(page, 2);
  await openPatternPdf(page, 'Dusk Shawl');
  await waitForText(page, 'On another website');
  await captureScreen('pdf-external');
  await goBack(page, 2);

  await openPatternPdf(page, 'Night Ferry');
  const firstFile = getButton(page, /Not downloaded/).first();
  await firstFile.click();
  await answerConsent(getButton(page, 'Allow on Ravelry'), 'Deny');
  await waitForText(page, /Access wasn’t allowed/);
  await captureScreen('pdf-consent');
  await ravelry.injectFault({ route: STORAGE_ROUTE, hang: true });
  await answerConsent(getButton(page, 'Allow on Ravelry'), 'Approve as wren');
  await waitForText(page, 'Downloading');
  await captureScreen('pdf-downloading');
  await getButton(page, 'Cancel').click();
  await ravelry.clearFaults();

  async function captureFailure(name: string, text: RegExp): Promise<void> {
    await firstFile.click();
    await waitForText(page, text);
    await captureScreen(name);
    await getButton(page, 'Choose another file').click();
  }
  await ravelry.sendControl('downloads', { body: 'html' });
  await captureFailure('pdf-invalid', /didn’t send a PDF/);
  await ravelry.sendControl('downloads', { body: 'truncated' });
  await captureFailure('pdf-truncated', /stopped before the end/);
  await ravelry.sendControl('downloads', {});
  await page.evaluate((key) => localStorage.setItem(key, 'full'), DISK_STATE_KEY);
  await captureFailure('pdf-disk-full', /out of space/);
  await setOffline(true);
  await captureFailure('pdf-offline', /isn’t on your phone yet/);
  await setOffline(false);
  await ravelry.sendControl('downloads', { dailyLimitReached: true });
  await captureFailure('pdf-daily-limit', /Daily limit reached/);
});

test('viewer and downloads', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await openPatternPdf(page, 'Rowanberry Mittens');
  await getButton(page, /Not downloaded/)
    .first()
    .click();
  await expectPdfPage(page, 1);
  await captureScreen('pdf-viewer');
  await getButton(page, 'All files').click();
  await captureScreen('pdf-files');
  await goBack(page, 3);

  const counter = new CounterPage(page);
  await counter.open();
  await counter.pressButton('Reminders');
  await counter.pressButton('Add a reminder');
  await counter.fillFields({ 'What to do': 'Decrease 2 stitches', 'First row': '1' });
  await counter.pressButton('Save');
  await goBack(page, 2);
  await getButton(page, 'PDF').click();
  await expectPdfPage(page, 1);
  await scrollToPdfPage(page, 2);
  await getButton(page, 'Show row guide').click();
  await expectPdfPage(page, 2);
  await dragRowGuide(page, 20);
  await getButton(page, 'Add a row').click();
  await captureScreen('pdf-viewer-project');
  await getButton(page, 'Add a row').click();
  await zoomGuidedPage(page, 2);
  await captureScreen('pdf-viewer-zoomed');
  const portrait = page.viewportSize()!;
  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await expectPdfPage(page, 2);
  await captureScreen('pdf-viewer-landscape');
  await page.setViewportSize(portrait);
  await getButton(page, /^Page \d of 4/).click();
  await page.getByRole('textbox', { name: 'Page number' }).fill('9');
  await getButton(page, 'Go').click();
  await captureScreen('pdf-go-to-page');
  await getButton(page, 'Cancel').click();
  await goBack(page, 2);

  await page.getByRole('radio', { name: 'Frogged' }).click();
  await openProject(page, 'The cardigan');
  await getButton(page, 'PDF').click();
  await captureScreen('pdf-attach');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Attach a PDF from this phone').click(),
  ]);
  await chooser.setFiles({
    name: 'Großmutters Strickjacke mit Zopfmuster und Schalkragen, überarbeitete Fassung.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('damaged'),
  });
  await waitForText(page, 'This PDF can’t be opened');
  await captureScreen('pdf-unreadable');
  await goBack(page, 2);

  await getButton(page, 'Settings').last().click();
  await getButton(page, /^Downloaded PDFs/).click();
  await captureScreen('library-downloads');
  await getButton(page, /^Delete Harbor socks/).click();
  await captureScreen('library-downloads-delete');
});
