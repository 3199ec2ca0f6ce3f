import {
  getPostMenu,
  getReplyInput,
  getTopicRow,
  jumpTo,
  LOCKED_TOPIC,
  LONG_TOPIC,
  openSockBoard,
  openTopic,
  POSTS_ROUTE,
  REPLY_ROUTE,
  scrollUntilVisible,
  SOCK_ALONG,
  VARIED_TOPIC,
} from '../support/boards';
import { getButton } from '../support/projects';
import { expect, test } from '../support/screenshotFixtures';

test.use({ serverEnvironment: { TOPIC_POLL_INTERVAL: '200ms' } });

test('reading boards', async ({ page, signIn, ravelry, captureScreen }) => {
  await signIn('wren');
  await page.getByRole('tab', { name: 'Boards' }).click();
  await expect(page.getByText('No topics yet')).toBeAttached();
  await expect(page.getByText('4 unread').first()).toBeVisible();
  await captureScreen('boards');
  await getButton(page, /^Sock Knitters Circle/).click();
  await expect(page.getByText(/heelturner/)).toBeVisible();
  await captureScreen('board');

  await openTopic(page, SOCK_ALONG);
  await captureScreen('topic');
  await jumpTo(page, 'First post');
  await expect(getPostMenu(page, 1)).toBeInViewport();
  await ravelry.sendControl('add-post', { topicId: SOCK_ALONG.id, username: 'ktog', body: 'Wow!' });
  await expect(getButton(page, '1 new post')).toBeVisible();
  await captureScreen('topic-new-post');
  await getButton(page, 'Jump to').click();
  await captureScreen('topic-jump');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openTopic(page, VARIED_TOPIC);
  await captureScreen('topic-markdown');
  await scrollUntilVisible(page, getPostMenu(page, 5), 250);
  await captureScreen('topic-markdown-more');
  await getButton(page, 'Back').click();
  await scrollUntilVisible(page, getTopicRow(page, LOCKED_TOPIC), 250);
  await openTopic(page, LOCKED_TOPIC);
  await captureScreen('topic-locked');
});

test('replying', async ({ page, signIn, ravelry, captureScreen }) => {
  await signIn('wren');
  await openSockBoard(page);
  await openTopic(page, SOCK_ALONG);
  await getPostMenu(page, 43).click();
  await captureScreen('post-menu');
  await getButton(page, 'Quote in reply').click();
  await getReplyInput(page).fill('> Yes, in the *second* size.\n\n**Thanks!** Casting on tonight.');
  await captureScreen('reply-quote');
  await getButton(page, 'Preview').click();
  await captureScreen('reply-preview');
  await getButton(page, 'Close preview').click();

  await ravelry.injectFault({ route: REPLY_ROUTE, count: 1, status: 403 });
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Allow posting')).toBeVisible();
  await captureScreen('reply-scope-missing');
  await ravelry.injectFault({ route: REPLY_ROUTE, count: 1, status: 502 });
  await getButton(page, 'Send').click();
  await captureScreen('reply-sending');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('reply-unconfirmed');
  await getButton(page, 'Retry').click();
  await expect(getPostMenu(page, 44)).toBeInViewport();
  await captureScreen('reply-sent');
  await getReplyInput(page).fill('k2, p2, '.repeat(2_600));
  await captureScreen('reply-too-long');
});

test('reporting and blocking', async ({ page, signIn, captureScreen }) => {
  await signIn('wren');
  await openSockBoard(page);
  await openTopic(page, SOCK_ALONG);
  await getPostMenu(page, 43).click();
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen('report');
  await getButton(page, 'Report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await captureScreen('report-sent');
  await getButton(page, 'Done').click();
  await getPostMenu(page, 43).click();
  await getButton(page, 'Block heelturner').click();
  await captureScreen('topic-blocked');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Blocked members/).click();
  await captureScreen('blocked-members');
  await getButton(page, 'Unblock heelturner').click();
  await captureScreen('blocked-members-empty');
});

test('support', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Contact support').click();
  await page.getByLabel('Your email (optional)').fill('wren@');
  await getButton(page, 'Send message').click();
  await captureScreen('support-invalid');
  await page.getByRole('textbox', { name: 'Message' }).fill('Could the counter track two sleeves?');
  await page.getByLabel('Your email (optional)').fill('wren@example.com');
  await captureScreen('support');
  await setOffline(true);
  await getButton(page, 'Send message').click();
  await expect(page.getByText('Needs connection').last()).toBeVisible();
  await captureScreen('support-offline');
  await setOffline(false);
  await expect(page.getByText('Connect to send')).toBeHidden();
  await getButton(page, 'Send message').click();
  await expect(page.getByText('Message sent')).toBeVisible();
  await captureScreen('support-sent');
});

test('topic failures', async ({ page, signIn, ravelry, captureScreen }) => {
  await signIn('wren');
  await openSockBoard(page);
  await expect(page.getByText(/heelturner/)).toBeVisible();
  await openTopic(page, LONG_TOPIC);
  await captureScreen('topic-first-unread');
  await ravelry.injectFault({ route: POSTS_ROUTE, status: 503 });
  await scrollUntilVisible(page, page.getByText('Couldn’t load earlier posts.'), -1_200);
  await captureScreen('topic-earlier-failed');
  await jumpTo(page, 'Latest post');
  await captureScreen('topic-loading');
  await expect(page.getByText('Ravelry isn’t responding').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('topic-error');
});

test('boards offline', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await openSockBoard(page);
  await openTopic(page, SOCK_ALONG);
  await setOffline(true);
  await getReplyInput(page).fill('Thanks!');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('topic-offline');
  await getButton(page, 'Back').click();
  await captureScreen('board-offline');
  await getTopicRow(page, VARIED_TOPIC).click();
  await expect(page.getByText(/isn’t saved on your phone/)).toBeVisible();
  await captureScreen('topic-offline-uncached');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen('boards-offline');
});

test('board lists that load, fail or are empty', async ({
  page,
  signIn,
  ravelry,
  captureScreen,
}) => {
  await ravelry.injectFault({ route: 'GET /forums/sets.json', status: 503 });
  await signIn('wren');
  await page.getByRole('tab', { name: 'Boards' }).click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('boards-error');
  await ravelry.clearFaults();
  await getButton(page, 'Retry').last().click();

  await getButton(page, /^Tuesday Night Knitters/).click();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen('board-empty');
  await getButton(page, 'Back').click();
  await ravelry.injectFault({ route: 'GET /forums/{id}/topics.json', hang: true });
  await getButton(page, /^Sock Knitters Circle/).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('board-loading');
});

test('no boards', async ({ page, signIn, captureScreen }) => {
  await signIn('newbie');
  await page.getByRole('tab', { name: 'Boards' }).click();
  await expect(page.getByText('No boards yet')).toBeVisible();
  await captureScreen('boards-empty');
});

test('terms and privacy', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
  await captureScreen('legal-links');
  await page.getByRole('link', { name: 'Terms of use' }).click();
  await captureScreen('terms');
  await getButton(page, 'Back').click();
  await page.getByRole('link', { name: 'Privacy statement' }).click();
  await captureScreen('privacy');
});
