import { expect, test } from '../support/fixtures';

const SIGN_IN_BUTTON = { name: 'Sign in with community' };

test('a denied consent returns to Sign-in with a message', async ({ page, answerConsent }) => {
  await page.goto('/');

  await answerConsent(page.getByRole('button', SIGN_IN_BUTTON), 'Deny');

  await expect(page.getByRole('alert')).toContainText('You didn’t allow access');
});

for (const [outcome, expected] of [
  ['invalid_scope', 'Ravelry refused the permissions'],
  ['empty', 'Ravelry didn’t finish signing you in'],
]) {
  test(`the consent outcome "${outcome}" returns to Sign-in with a message`, async ({
    page,
    ravelry,
    signInWithConsent,
  }) => {
    await ravelry.sendControl('consent', { outcome });

    await signInWithConsent();

    await expect(page.getByRole('alert')).toContainText(expected);
  });
}

test('a closed browser returns to Sign-in with a message', async ({ page }) => {
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', SIGN_IN_BUTTON).click();

  await (await popupPromise).close();

  await expect(page.getByRole('alert')).toContainText('closed before you finished');
});

test('a refused refresh leads through Sign-in back to the same screen', async ({
  page,
  ravelry,
  signIn,
  setOffline,
  answerConsent,
}) => {
  // Tokens within the refresh margin make the reconnecting event socket refresh the session.
  await ravelry.sendControl('token-lifetime', { seconds: 50 });
  await signIn();
  await page.getByRole('button', { name: 'Settings' }).click();
  await setOffline(true);
  await ravelry.sendControl('revoke-access', { username: 'wren' });
  await setOffline(false);
  await expect(page.getByText('Your Ravelry sign-in has expired')).toBeVisible();

  await answerConsent(page.getByRole('button', SIGN_IN_BUTTON), 'Approve as wren');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
