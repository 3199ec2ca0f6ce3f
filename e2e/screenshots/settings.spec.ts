import type { Page } from '@playwright/test';

import { setStoreState } from '../support/appStore';
import { expect, test } from '../support/screenshotFixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('subscription states', async ({ page, signIn, restartApp, captureScreen }) => {
  async function openSettings(storeState) {
    await setStoreState(page, storeState);
    await restartApp();
    await pressButton(page, 'Settings');
  }

  async function captureState(name: string, text: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`subscription-${name}`);
  }

  await signIn();
  await openSettings('unreachable');
  await captureState('unreachable', 'The price didn’t load');

  await openSettings('refused');
  await captureState('offer', '7 days free');
  await pressButton(page, 'Subscribe');
  await captureState('refused', 'declined the purchase');
  await pressButton(page, 'Restore');
  await captureState('nothing-to-restore', 'no active subscription');

  await setStoreState(page, 'new');
  await pressButton(page, 'Subscribe');
  await captureState('trial', 'First payment of $9.99');

  await setStoreState(page, 'active');
  await pressButton(page, 'Restore');
  await captureState('active', 'Next payment of $9.99');

  await openSettings('expired');
  await captureState('expired', 'Your subscription ended');

  await openSettings('absent');
  await captureState('unavailable', 'not available in this build');
});

test('settings', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Heather' }).click();
  await expect(page.getByText('7 days free')).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Delete my data' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await pressButton(page, 'About Woolwren');
  await expect(page.getByText('Independence')).toBeVisible();
  await captureScreen('about');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen('sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete my data');
  await expect(page.getByText('What is erased')).toBeVisible();
  await captureScreen('delete-data');

  await pressButton(page, 'Delete my data');
  await expect(page.getByText('Delete your data?')).toBeVisible();
  await captureScreen('delete-data-confirm');

  await setOffline(true);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Your data is still on this phone')).toBeVisible();
  await captureScreen('delete-data-offline');
});

test('sign-out with pending photos', async ({ page, signIn, restartApp, captureScreen }) => {
  const { userId } = await signIn();
  const uploads = ['a', 'b'].map((id) => ({
    id,
    projectId: 1,
    state: 'failed',
    hasBeenSent: false,
  }));
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: `woolwren.data\\account/${userId}/photo-uploads`,
    value: JSON.stringify({ version: 1, state: { uploads } }),
  });
  await restartApp();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');

  await expect(page.getByText('2 photos haven’t reached Ravelry')).toBeVisible();
  await captureScreen('sign-out-pending-photos');
});

test('recovery', async ({ page, signIn, captureScreen }) => {
  await signIn();
  // The subscription card formats a date while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The fault exists only in this page.
    Date.prototype.toLocaleDateString = () => {
      throw new Error('Injected render error');
    };
  });
  await pressButton(page, 'Settings');

  await expect(page.getByText('Woolwren dropped a stitch')).toBeVisible();
  await captureScreen('recovery');
});
