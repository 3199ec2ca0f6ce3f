import { expect, test } from '../support/fixtures';
import {
  dragRowGuide,
  expectPdfPage,
  getGuidedRow,
  listQueueNames,
  openPatternPdf,
  openSegment,
  scrollToPdfPage,
  zoomGuidedPage,
} from '../support/library';
import { getButton, openProject } from '../support/projects';

test('acceptance 4: a downloaded PDF reopens in airplane mode', async ({
  page,
  signIn,
  setOffline,
}) => {
  await signIn();
  await openPatternPdf(page, 'Ember Star Beanie');
  await expectPdfPage(page, 1);
  await getButton(page, 'Back').click();

  await setOffline(true);
  await getButton(page, 'PDF').click();

  await expectPdfPage(page, 1);
});

test('a library volume downloads after the second consent', async ({
  page,
  signIn,
  answerConsent,
}) => {
  await signIn();
  await openSegment(page, 'Library');
  await getButton(page, /^Night Ferry, by /).click();
  await getButton(page, /Not downloaded/)
    .last()
    .click();

  await answerConsent(getButton(page, 'Allow on Ravelry'), 'Approve as wren');

  await expectPdfPage(page, 1);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Night Ferry, by .+, Downloaded$/)).toBeVisible();
});

test('a dragged queue entry keeps its position on Ravelry', async ({ page, signIn }) => {
  await signIn();
  await openSegment(page, 'Queue');
  await getButton(page, 'Reorder').click();
  const target = (await getButton(page, 'Move First Frost').boundingBox())!;
  const refetch = page.waitForResponse(/\/queue$/);

  await getButton(page, 'Move Rowanberry Mittens').hover();
  await page.mouse.down();
  await getButton(page, 'Moving Rowanberry Mittens').waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();

  const { items } = await (await refetch).json();
  expect(items[0].name).toBe('Rowanberry Mittens');
});

test('a queued pattern is cast on and resumes offline at the same page, guide and row', async ({
  page,
  signIn,
  setOffline,
  restartApp,
}) => {
  test.slow();
  await signIn();
  await openSegment(page, 'Queue');
  await getButton(page, 'Cast on Rowanberry Mittens').click();
  await page.getByRole('textbox', { name: /name/i }).fill('Mittens for Ada');
  await getButton(page, 'Save').click();

  await getButton(page, 'PDF').click();
  await getButton(page, /Not downloaded/)
    .first()
    .click();
  await expectPdfPage(page, 1);
  await scrollToPdfPage(page, 3);
  await getButton(page, 'Show row guide').click();
  await expectPdfPage(page, 3);
  await zoomGuidedPage(page, 3);
  const initialRow = await getGuidedRow(page, 3);
  await dragRowGuide(page, 120);
  await expect.poll(() => getGuidedRow(page, 3)).toBeGreaterThan(initialRow + 0.1);
  for (let tapCount = 0; tapCount < 3; tapCount += 1) await getButton(page, 'Add a row').click();
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  const expectedRow = await getGuidedRow(page, 3);

  await setOffline(true);
  await restartApp();
  await openSegment(page, 'Queue');
  await expect(getButton(page, 'Cast on Damson Yoke')).toBeVisible();
  expect(await listQueueNames(page)).not.toContain('Rowanberry Mittens');
  await page.getByRole('tablist', { name: 'Lists' }).getByRole('tab', { name: 'Projects' }).click();
  await openProject(page, 'Mittens for Ada');
  await getButton(page, 'PDF').click();

  await expectPdfPage(page, 3);
  expect(await getGuidedRow(page, 3)).toBeCloseTo(expectedRow, 2);
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
});
