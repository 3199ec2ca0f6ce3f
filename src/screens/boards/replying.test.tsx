import {
  CONNECTION_FAILURE,
  createTestSession,
  failWith,
  NO_RESPONSE,
  OTHER_MEMBER,
} from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  CREATE_POST_ROUTE,
  createTopicStub,
  renderTopic,
  TOPIC_ID,
} from '../../../test/boards/topicStub';

const findInput = () => screen.findByLabelText('Reply');
const findButton = (name) => screen.findByRole('button', { name });

async function sendReply(app, text) {
  fireEvent.changeText(await findInput(), text);
  await app.user.press(await findButton('Send'));
}

async function waitForEmptyInput() {
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
}

function getKeys(app) {
  return app.api.getCalls(CREATE_POST_ROUTE).map((call) => call.headers['idempotency-key']);
}

test('whitespace alone leaves Send disabled', async () => {
  await renderTopic();

  fireEvent.changeText(await findInput(), ' \n ');

  expect(await findButton('Send')).toBeDisabled();
});

test('an overlong reply is kept and explained', async () => {
  await renderTopic();

  fireEvent.changeText(await findInput(), 'a'.repeat(20_001));

  expect(await screen.findByText('Shorten this to 20,000 characters or fewer.')).toBeVisible();
  expect(await findButton('Send')).toBeDisabled();
});

test('Send is disabled while sending', async () => {
  const app = await renderTopic();
  app.api.on(CREATE_POST_ROUTE, NO_RESPONSE);

  await sendReply(app, 'Thanks!');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
});

test('the toolbar formats the selection', async () => {
  const app = await renderTopic();
  const input = await findInput();
  fireEvent.changeText(input, 'so soft');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 7 } } });

  await app.user.press(await findButton('Bold'));

  expect(input).toHaveDisplayValue('so **soft**');
});

test('a reply to a post names it as the parent', async () => {
  const app = await renderTopic();
  await app.user.press(await findButton('Actions for post 2'));
  await app.user.press(await findButton('Reply to this post'));

  await sendReply(app, 'Thanks!');

  await waitForEmptyInput();
  expect(app.api.getCalls(CREATE_POST_ROUTE)[0].body).toEqual({
    body: 'Thanks!',
    parentPostId: 102,
  });
});

test('a failed reply keeps its text and its key through a restart', async () => {
  const app = await renderTopic();
  app.api.once(CREATE_POST_ROUTE, CONNECTION_FAILURE);
  await sendReply(app, 'Thanks!');
  await screen.findByText('Needs connection');

  await app.restart();
  await app.navigate('Topic', { topicId: TOPIC_ID });
  await app.user.press(await findButton('Send'));

  expect(await screen.findByText('Thanks!')).toBeVisible();
  expect(getKeys(app)).toEqual([getKeys(app)[0], getKeys(app)[0]]);
});

test('two deliberate identical replies have two keys', async () => {
  const app = await renderTopic();

  await sendReply(app, 'Thanks!');
  await waitForEmptyInput();
  await sendReply(app, 'Thanks!');
  await waitForEmptyInput();

  expect(new Set(getKeys(app)).size).toBe(2);
});

test('only the member’s Retry resends, and only once', async () => {
  const app = await renderTopic();
  app.api.once(CREATE_POST_ROUTE, failWith(409, 'outcome_unknown'));
  app.api.once(CREATE_POST_ROUTE, failWith(502, 'upstream_unavailable'));
  await sendReply(app, 'Thanks!');

  await app.user.press(await findButton('Retry'));

  await waitForEmptyInput();
  const actual = app.api.getCalls(CREATE_POST_ROUTE).map((call) => call.query.get('resend'));
  expect(actual).toEqual(['false', 'true', 'false']);
});

test('a refresh that loads the reply while it is sending shows it once', async () => {
  const stub = createTopicStub();
  const app = await renderTopic(stub);
  let respond;
  app.api.on(CREATE_POST_ROUTE, new Promise((resolve) => (respond = resolve)));
  await sendReply(app, 'Thanks!');
  const post = stub.addPost('wren', 'Thanks!');
  await app.emitChange('topic', TOPIC_ID);
  await screen.findByText('Thanks!');

  await act(async () => respond(post));

  await waitForEmptyInput();
  expect(screen.getAllByText('Thanks!')).toHaveLength(1);
});

test('an edit stays in the box if the earlier version turns out to be posted', async () => {
  const stub = createTopicStub();
  const app = await renderTopic(stub);
  app.api.once(CREATE_POST_ROUTE, CONNECTION_FAILURE);
  await sendReply(app, 'Thanks!');
  await screen.findByText('Needs connection');
  app.api.on(CREATE_POST_ROUTE, stub.addPost('wren', 'Thanks!'));

  await sendReply(app, 'Thanks, all!');

  await screen.findByText(/first version was already posted/);
  expect(await findInput()).toHaveDisplayValue('Thanks, all!');
});

test('the draft survives an expired session and the next sign-in', async () => {
  const app = await renderTopic();
  fireEvent.changeText(await findInput(), 'Thanks!');

  await app.expireSession();
  await app.signIn();

  expect(await findInput()).toHaveDisplayValue('Thanks!');
});

test('another account does not see the draft', async () => {
  const app = await renderTopic();
  fireEvent.changeText(await findInput(), 'Thanks!');

  await app.expireSession();
  await app.signIn(createTestSession(OTHER_MEMBER));
  await screen.findByRole('tab', { name: 'Patterns' });
  await app.navigate('Topic', { topicId: TOPIC_ID });

  expect(await findInput()).toHaveDisplayValue('');
});

test('a missing scope is explained, and keeps the session and the draft', async () => {
  const app = await renderTopic();
  app.api.on(CREATE_POST_ROUTE, failWith(403, 'scope_missing'));

  await sendReply(app, 'Thanks!');

  expect(await screen.findByText(/didn’t let Woolwren post for you/)).toBeVisible();
  expect(await findInput()).toHaveDisplayValue('Thanks!');
});

test('an unfinished consent to posting is explained and can be repeated', async () => {
  const app = await renderTopic();
  app.api.on(CREATE_POST_ROUTE, failWith(403, 'scope_missing'));
  app.api.on('POST /auth/start', { authorizationUrl: 'https://ravelry.test/auth', state: 'a' });
  await sendReply(app, 'Thanks!');

  await app.user.press(await findButton('Allow posting'));

  expect(await screen.findByText(/sign-in page was closed/)).toBeVisible();
  expect(await findButton('Allow posting')).toBeEnabled();
});

test('a locked topic says so in place of the reply box', async () => {
  await renderTopic(createTopicStub({ isLocked: true }));

  expect(await screen.findByText(/This topic is locked/)).toBeVisible();
  expect(screen.queryByLabelText('Reply')).toBeNull();
});

test('a draft stays reachable when the topic is locked before it is sent', async () => {
  const app = await renderTopic();
  app.api.on(CREATE_POST_ROUTE, failWith(409, 'topic_locked'));
  await sendReply(app, 'Thanks!');

  await app.user.press(await findButton('Copy or share your draft'));

  expect(app.services.sharing.shareText).toHaveBeenCalledWith('Thanks!');
});
