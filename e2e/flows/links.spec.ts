import { LAUNCH_LINK_PARAMETER } from '../../dev/preview/controls';
import { expect, test } from '../support/fixtures';
import { goBack, sendLink } from '../support/yarnsTab';

test('acceptance 11: a pattern link from another app opens Pattern detail', async ({
  page,
  signIn,
}) => {
  await signIn('wren');
  await expect(page.getByRole('tab', { name: 'Patterns' })).toBeVisible();

  await sendLink(page, 'https://www.ravelry.com/patterns/library/lantern-scarf');

  await expect(page.getByRole('heading', { name: 'Lantern Scarf' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cast on' })).toBeVisible();
});

test('a short link that launches the app signed out opens after sign-in, above the tabs', async ({
  page,
  answerConsent,
}) => {
  const sharedText = encodeURIComponent('You’ll love this: ravel.me/night-ferry!');
  await page.goto(`/?${LAUNCH_LINK_PARAMETER}=${sharedText}`);

  await answerConsent(page.getByRole('button', { name: /^Sign in/ }), 'Approve as wren');

  await expect(page.getByRole('heading', { name: 'Night Ferry' })).toBeVisible();
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Patterns' })).toBeVisible();
});
