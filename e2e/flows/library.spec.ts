import { expect, test } from '../support/fixtures';
import {
  dragRowGuide,
  expectPdfPage,
  getRowGuide,
  getRowGuideTop,
  listQueueNames,
  openPatternPdf,
  openSegment,
  scrollToPdfPage,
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
  const initialTop = await getRowGuideTop(page);
  await dragRowGuide(page, 120);
  await expect.poll(() => getRowGuideTop(page)).toBeGreaterThan(initialTop + 100);
  for (let tapCount = 0; tapCount < 3; tapCount += 1) await getButton(page, 'Add a row').click();
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  const expectedTop = await getRowGuideTop(page);

  await setOffline(true);
  await restartApp();
  await openSegment(page, 'Queue');
  await expect(getButton(page, 'Cast on Damson Yoke')).toBeVisible();
  expect(await listQueueNames(page)).not.toContain('Rowanberry Mittens');
  await page.getByRole('tablist', { name: 'Lists' }).getByRole('tab', { name: 'Projects' }).click();
  await openProject(page, 'Mittens for Ada');
  await getButton(page, 'PDF').click();

  await expectPdfPage(page, 3);
  await expect(getRowGuide(page)).toBeVisible();
  expect(await getRowGuideTop(page)).toBe(expectedTop);
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
});
