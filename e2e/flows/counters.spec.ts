import { CounterPage } from '../support/counterPage';
import { expect, test } from '../support/fixtures';
import { expectPdfPage } from '../support/library';

test('100 rapid taps count 100 and survive an offline restart', async ({
  page,
  signIn,
  setOffline,
  restartApp,
}) => {
  const counter = new CounterPage(page);
  await signIn();
  await counter.open();
  await setOffline(true);

  // The center of the number: the taps must pass through it to the zone behind.
  const { x, y, width, height } = await counter.row.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2, { clickCount: 100 });
  await expect(counter.row).toHaveText('100');

  await restartApp();
  await counter.open();
  await expect(counter.row).toHaveText('100');
});

test('the counter and the PDF that its header opens share one count', async ({ page, signIn }) => {
  const counter = new CounterPage(page);
  await signIn();
  await counter.open();
  await counter.pressButton('Add a row');

  await counter.pressButton('Pattern PDF');
  await expectPdfPage(page, 1);
  await counter.pressButton('Add a row');
  await counter.pressButton('Back');

  await expect(counter.row).toHaveText('2');
});
