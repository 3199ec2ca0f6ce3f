import { expect, test } from '../support/fixtures';

test('a signed-in member stays signed in when the app starts offline', async ({
  page,
  signIn,
  setOffline,
  restartApp,
}) => {
  await signIn('wren');
  await setOffline(true);

  await restartApp();

  await expect(page.getByRole('alert').getByText('Offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
});
