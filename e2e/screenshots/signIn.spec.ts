import { expect, test } from '../support/screenshotFixtures';

test('sign-in', async ({ page, answerConsent, captureScreen }) => {
  const signInButton = page.getByRole('button', { name: 'Sign in with community' });
  await page.goto('/');
  await expect(signInButton).toBeVisible();
  await captureScreen('sign-in');

  await answerConsent(signInButton, 'Deny');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-denied');
});
