import { CounterPage } from '../support/counterPage';
import { expect, test } from '../support/screenshotFixtures';

const LONG_REMINDER =
  'Work to 3 stitches before the marker, k2tog, k1, slip the marker, k1, ssk, then knit to the end of the round';

test.describe.configure({ timeout: 180_000 });

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await new CounterPage(page).open();
  // The browser has no equivalent of `allowFontScaling={false}`, which the number sets.
  await page.addStyleTag({ content: '[role=slider] * { text-size-adjust: 100% !important; }' });
});

test('counter, forms and dialogs', async ({ page, captureScreen }) => {
  const counter = new CounterPage(page);
  await captureScreen('counter-new');

  await counter.pressButton(/^Counters:/);
  await counter.pressButton(/^Edit “/);
  await counter.fillFields({ Name: 'Leg', 'Target rows': '60' });
  await captureScreen('counter-form');
  await counter.pressButton('Save');

  await counter.pressButton('Add a repeat');
  await counter.fillFields({ Name: 'Stripes', 'Rows in the repeat': '6' });
  await captureScreen('counter-repeat-form');
  await counter.pressButton('Save');

  await counter.setRow('4.5');
  await expect(page.getByText(/^Enter a whole number/)).toBeVisible();
  await captureScreen('counter-set-error');
  await counter.fillFields({ Row: '41' });
  await counter.pressButton('Set row');

  await counter.pressButton('Reminders');
  await captureScreen('counter-reminders-empty');
  await counter.pressButton('Add a reminder');
  await counter.fillFields({ 'Times in all': '8' });
  await counter.pressButton('Save');
  await expect(page.getByText(/^Say what to do/)).toBeVisible();
  await captureScreen('counter-reminder-errors');
  await counter.fillFields({
    'What to do': 'Decrease 2 stitches',
    'First row': '30',
    'Every … rows': '4',
  });
  await captureScreen('counter-reminder-form');
  await counter.pressButton('Save');
  await counter.pressButton('Add a reminder');
  await counter.fillFields({ 'What to do': 'Join the contrast color', 'First row': '12' });
  await counter.pressButton('Save');
  await captureScreen('counter-reminders');
  await counter.pressButton('Back');

  await captureScreen('counter-upcoming');
  await counter.pressButton('Add a row');
  await captureScreen('counter-reminder-due');
  await counter.pressButton('Reset');
  await captureScreen('counter-reset');
  await counter.pressButton('Cancel');
  await counter.setRow('60');
  await captureScreen('counter-target-reached');
  await counter.pressButton('Undo');

  await counter.pressButton(/^Counters:/);
  await counter.pressButton('New counter');
  await counter.fillFields({ Name: 'Heel flap' });
  await counter.pressButton('Save');
  await counter.pressButton(/^Counters:/);
  await captureScreen('counter-list');
  await page.getByRole('radio', { name: /^Leg/ }).click();

  await counter.pressButton(/^Counters:/);
  await counter.pressButton(/^Edit “/);
  await counter.pressButton('Delete counter');
  await captureScreen('counter-delete');
  await counter.pressButton('Cancel');
  await counter.pressButton('Back');

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen('counter-landscape');
});

test('counter with five digits and long text', async ({ page, captureScreen }) => {
  const counter = new CounterPage(page);
  await counter.pressButton(/^Counters:/);
  await counter.pressButton(/^Edit “/);
  await counter.fillFields({
    Name: 'Second sleeve, from the underarm down',
    'Target rows': '99,999',
  });
  await counter.pressButton('Save');
  for (const name of ['Honeycomb cable panel on the front', '縄編み', 'Buttonholes']) {
    await counter.pressButton(/^Counters:/);
    await page.getByRole('dialog').getByRole('button', { name: 'Add a repeat' }).click();
    await counter.fillFields({ Name: name, 'Rows in the repeat': '24' });
    await counter.pressButton('Save');
  }
  await counter.pressButton('Reminders');
  await counter.pressButton('Add a reminder');
  await counter.fillFields({ 'What to do': LONG_REMINDER, 'First row': '88888' });
  await counter.pressButton('Save');
  await counter.pressButton('Back');
  await counter.setRow('88888');
  await captureScreen('counter-long');

  await page.setViewportSize({ width: 667, height: 375 });
  await captureScreen('counter-long-landscape');
});
