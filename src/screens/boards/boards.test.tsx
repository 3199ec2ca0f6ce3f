import { failWith, NO_RESPONSE, renderApp } from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTopicStub, renderTopic, TOPIC_ID } from '../../../test/boards/topicStub';

import { activateAccount } from '@/storage/createStore';
import { blockMember, useBlockedMemberStore } from '@/storage/blockedMemberStore';
import { getReplyDraft, updateReplyDraft } from '@/storage/replyDraftStore';
import { exportStores, mergeStores } from '@/storage/storeBackup';

const findButton = (name) => screen.findByRole('button', { name });

async function choosePostAction(app, name) {
  await app.user.press(await findButton('Actions for post 2'));
  await app.user.press(await findButton(name));
}

async function reportAsSpam(app) {
  await choosePostAction(app, 'Report post');
  await app.user.press(screen.getByRole('radio', { name: 'Spam' }));
  await app.user.press(await findButton('Report'));
}

describe('lists', () => {
  test('boards are shown before their unread counts arrive', async () => {
    await renderApp({
      route: ['Tabs', { screen: 'Boards' }],
      api: {
        'GET /boards': { boards: [{ id: 301, name: 'Sock Knitters Circle' }] },
        'GET /boards/{boardId}/activity': NO_RESPONSE,
      },
    });

    expect(await findButton('Sock Knitters Circle')).toBeVisible();
  });

  test('topics are shown with their marks before their last posters arrive', async () => {
    const { handlers } = createTopicStub({ isPinned: true, isLocked: true });
    await renderApp({
      route: ['Board', { boardId: 301 }],
      api: { ...handlers, 'GET /last-posters': NO_RESPONSE },
    });

    expect(await findButton('January sock-along, 1 new, Pinned, Locked, 1 reply')).toBeVisible();
  });
});

test('a post’s menu stays open until the share sheet has closed', async () => {
  const app = await renderTopic();
  let closeSheet;
  app.services.sharing.shareText.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  await choosePostAction(app, 'Share link');
  expect(screen.getByText('Share link')).toBeVisible();

  await act(async () => closeSheet());

  expect(screen.queryByText('Share link')).toBeNull();
});

describe('reporting', () => {
  test('a report needs a reason', async () => {
    const app = await renderTopic();
    await choosePostAction(app, 'Report post');

    await app.user.press(await findButton('Report'));

    expect(await screen.findByText('Choose a reason.')).toBeVisible();
  });

  test('the confirmation links to the post on Ravelry', async () => {
    const app = await renderTopic();
    app.api.on('POST /reports', undefined);
    await reportAsSpam(app);

    await app.user.press(await findButton('Open on Ravelry'));

    const expected = `https://ravelry.test/discuss/socks/${TOPIC_ID}/1-25#2`;
    expect(app.services.browser.openUrl).toHaveBeenCalledWith(expected);
  });

  test('a rate-limited report says when to try again', async () => {
    const app = await renderTopic();
    app.api.on('POST /reports', failWith(429, 'rate_limited'));

    await reportAsSpam(app);

    expect(await screen.findByText(/in the last hour/)).toBeVisible();
  });
});

describe('blocking', () => {
  test('collapses only that member’s posts', async () => {
    const app = await renderTopic();

    await choosePostAction(app, 'Block mossandpurl');

    expect(screen.queryByText('Lovely stripes.')).toBeNull();
    expect(screen.getByText('First one is off the needles!')).toBeVisible();
  });

  test('is undone on the Blocked members screen', async () => {
    const app = await renderApp({
      route: ['BlockedMembers'],
      api: createTopicStub().handlers,
      prepare: () => blockMember('MossAndPurl'),
    });

    await app.user.press(await findButton('Unblock MossAndPurl'));
    await app.navigate('Topic', { topicId: TOPIC_ID });

    expect(await screen.findByText('Lovely stripes.')).toBeVisible();
  });
});

test('a backup restores blocked members and drafts without replacing a current draft', () => {
  activateAccount(1);
  blockMember('mossandpurl');
  updateReplyDraft(1, 10, () => ({ text: 'Restored' }));
  updateReplyDraft(1, 11, () => ({ text: 'Older' }));
  const backup = exportStores();
  activateAccount(2);
  updateReplyDraft(2, 11, () => ({ text: 'Current' }));

  mergeStores(backup);

  expect(useBlockedMemberStore.getState().usernames).toEqual(['mossandpurl']);
  expect([getReplyDraft(10).text, getReplyDraft(11).text]).toEqual(['Restored', 'Current']);
});

describe('support', () => {
  async function sendMessage(app, email) {
    fireEvent.changeText(await screen.findByLabelText('Message'), 'My counter reset');
    fireEvent.changeText(screen.getByLabelText('Your email (optional)'), email);
    await app.user.press(await findButton('Send message'));
  }

  test('a message is sent without an address', async () => {
    const app = await renderApp({
      route: ['Support'],
      api: { 'POST /support-requests': undefined },
    });

    await sendMessage(app, ' ');

    await screen.findByText('Message sent');
    const expected = { message: 'My counter reset', appVersion: app.services.appVersion };
    expect(app.api.getCalls('POST /support-requests')[0].body).toEqual(expected);
  });

  test('an invalid address is explained', async () => {
    const app = await renderApp({ route: ['Support'] });

    await sendMessage(app, 'wren@');

    expect(await screen.findByText(/Enter an address like/)).toBeVisible();
  });

  test('a failure keeps the message', async () => {
    const app = await renderApp({ route: ['Support'], isOffline: true });

    await sendMessage(app, '');

    await screen.findByText('Needs connection');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My counter reset');
  });
});

test.each([
  ['Terms of use', /no tolerance for objectionable content/],
  ['Privacy statement', /We never see your password/],
])('Sign-in links to the %s', async (name, expected) => {
  const app = await renderApp({ session: null });

  await app.user.press(screen.getByRole('link', { name }));

  await waitFor(() => expect(screen.getByText(expected)).toBeVisible());
});
