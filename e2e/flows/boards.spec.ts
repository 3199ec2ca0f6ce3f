import type { Locator, Page } from '@playwright/test';

import {
  getPostMenu,
  getReplyInput,
  getTopicRow,
  jumpTo,
  LONG_TOPIC,
  openSockBoard,
  openTopic,
  POSTS_ROUTE,
  REPLY_ROUTE,
  scrollUntilVisible,
  SOCK_ALONG,
  VARIED_TOPIC,
} from '../support/boards';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/projects';

test.use({ serverEnvironment: { TOPIC_POLL_INTERVAL: '200ms' } });

test.beforeEach(async ({ page, signIn }) => {
  await signIn('wren');
  await openSockBoard(page);
});

/** Returns the top edge of `locator` once it has stopped moving. */
async function getStableTop(locator: Locator): Promise<number> {
  await expect(locator).toBeInViewport();
  await (await locator.elementHandle()).waitForElementState('stable');
  return Math.round((await locator.boundingBox()).y);
}

async function sendReply(page: Page, text: string): Promise<void> {
  await getReplyInput(page).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance 9: an empty reply cannot be sent, and a reply is appended with my username', async ({
  page,
}) => {
  await openTopic(page, SOCK_ALONG);
  await expect(getButton(page, 'Send')).toBeDisabled();

  await sendReply(page, 'Thanks!');

  await expect(getReplyInput(page)).toHaveValue('');
  await expect(page.getByText('Thanks!', { exact: true })).toBeInViewport();
  await expect(getPostMenu(page, 44).locator('..')).toContainText('wren');
});

test('a reply that Ravelry committed without answering appears once', async ({ page, ravelry }) => {
  await openTopic(page, SOCK_ALONG);
  await ravelry.injectFault({ route: REPLY_ROUTE, commitThenDisconnect: true });

  await sendReply(page, 'Thanks!');

  await expect(getReplyInput(page)).toHaveValue('');
  await expect(page.getByText('Thanks!', { exact: true })).toHaveCount(1);
  expect(await ravelry.countCalls(REPLY_ROUTE)).toBe(1);
});

test('allowing posting after a refusal keeps the draft, which then sends', async ({
  page,
  ravelry,
  answerConsent,
}) => {
  await openTopic(page, SOCK_ALONG);
  await ravelry.injectFault({ route: REPLY_ROUTE, count: 1, status: 403 });
  await sendReply(page, 'Thanks!');

  await answerConsent(getButton(page, 'Allow posting'), 'Approve as wren');
  await expect(getButton(page, 'Allow posting')).toBeHidden();
  await getButton(page, 'Send').click();

  await expect(getPostMenu(page, 44)).toBeInViewport();
});

test('a topic of 5,000 posts opens at the first unread post and jumps to both ends', async ({
  page,
}) => {
  await openTopic(page, LONG_TOPIC);
  await expect(page.getByRole('heading', { name: 'New posts' })).toBeInViewport();
  await expect(getPostMenu(page, 2501)).toBeInViewport();

  await jumpTo(page, 'Latest post');
  await expect(getPostMenu(page, 5000)).toBeInViewport();
  await jumpTo(page, 'First post');
  await expect(getPostMenu(page, 1)).toBeInViewport();
  await scrollUntilVisible(page, getPostMenu(page, 56), 450);
});

test('a topic opens at the first unread post when posts are taller than estimated', async ({
  page,
}) => {
  await page.addStyleTag({ content: '* { text-size-adjust: 200% !important; }' });

  await getTopicRow(page, SOCK_ALONG).click();

  await expect(getPostMenu(page, 42)).toBeInViewport();
});

test('the reader stays in position when earlier posts arrive', async ({ page, ravelry }) => {
  await openTopic(page, LONG_TOPIC);
  await ravelry.injectFault({ route: POSTS_ROUTE, status: 503 });
  await scrollUntilVisible(page, page.getByText('Couldn’t load earlier posts.'), -1_200);
  const expected = await getStableTop(getPostMenu(page, 2476));
  await ravelry.clearFaults();

  await getButton(page, 'Retry').first().click();

  await expect(getPostMenu(page, 2475)).toBeAttached();
  expect(await getStableTop(getPostMenu(page, 2476))).toBeCloseTo(expected, -0.5);
});

test('a new post arrives without moving the reader', async ({ page, ravelry }) => {
  await openTopic(page, SOCK_ALONG);
  await expect.poll(() => ravelry.countCalls('POST /topics/{id}/read.json')).toBeGreaterThan(0);
  const expected = await getStableTop(getPostMenu(page, 42));

  await ravelry.sendControl('add-post', { topicId: SOCK_ALONG.id, username: 'ktog', body: 'Wow!' });

  await expect(getPostMenu(page, 44)).toBeAttached();
  expect(await getStableTop(getPostMenu(page, 42))).toBe(expected);
  await getButton(page, '1 new post').click();
  await expect(page.getByText('Wow!')).toBeInViewport();
});

test('the read marker stops at the last post on screen, and the list shows it', async ({
  page,
  ravelry,
}) => {
  await openTopic(page, LONG_TOPIC);
  const listMarkerCalls = () => ravelry.listCalls('POST /topics/{id}/read.json');
  await expect.poll(listMarkerCalls).toHaveLength(1);
  const lastRead = Number(new URLSearchParams((await listMarkerCalls())[0].body).get('last_read'));
  await expect(getPostMenu(page, lastRead)).toBeInViewport();

  await getButton(page, 'Back').click();

  const expected = `${(5_000 - lastRead).toLocaleString('en-US')} new`;
  await expect(getTopicRow(page, LONG_TOPIC)).toContainText(expected);
});

test('the last post stays visible when the keyboard shrinks the screen', async ({
  page,
  ravelry,
}) => {
  await openTopic(page, SOCK_ALONG);
  await expect.poll(() => ravelry.countCalls('POST /topics/{id}/read.json')).toBeGreaterThan(0);

  await getReplyInput(page).focus();
  await page.setViewportSize({ width: 390, height: 500 });

  await expect(page.getByText('Yes, in the second size.')).toBeInViewport({ ratio: 1 });
});

test('a topic link in a post opens at the linked post', async ({ page }) => {
  await openTopic(page, VARIED_TOPIC);
  await jumpTo(page, 'Latest post');

  await page.getByRole('link', { name: 'sock-along' }).click();

  await expect(getPostMenu(page, 30)).toBeInViewport();
});

test('a report reaches the operator’s mailbox', async ({ page, stack }) => {
  await openTopic(page, SOCK_ALONG);
  await getPostMenu(page, 43).click();
  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'Spam' }).click();

  await getButton(page, 'Report').click();

  await expect
    .poll(() => stack.outputLines.join('\n'))
    .toContain('Subject: Woolwren report (spam): topic 4001, post 43');
});
