import { failWith, NO_RESPONSE, renderApp } from '../../../test/app';

import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

const SITE = 'https://www.ravelry.com';
const PATTERN_URL = `${SITE}/patterns/library/night-ferry`;
const RESOLVE = 'GET /links/permalink';
const EXPAND = 'GET /links/short';
const api = { [RESOLVE]: { id: 7 } };

const sendLink = (app, text) => act(async () => app.services.incomingLinks.push(text));
const getStack = () => navigationRef.getRootState().routes.map(({ name }) => name);
const waitForStack = (...expected) => waitFor(() => expect(getStack()).toEqual(expected));

test.each([
  [PATTERN_URL, 'PatternDetail', { patternId: 7 }],
  [`${SITE}/yarns/library/fellside-dk`, 'YarnDetail', { yarnId: 7 }],
  [`${SITE}/projects/finch/socks`, 'ProjectDetail', { projectId: 7, ownerUsername: 'finch' }],
  [`${SITE}/people/wren/stash/brook`, 'StashDetail', { stashEntryId: 7 }],
  [`${SITE}/discuss/techniques/4021/26-50`, 'Topic', { topicId: 4021, postNumber: 26 }],
  ['Look at ravel.me/night-ferry!', 'PatternDetail', { patternId: 7 }],
])('%s opens %s above the tabs', async (text, routeName, expected) => {
  const app = await renderApp({ api: { ...api, [EXPAND]: { url: PATTERN_URL } } });

  await sendLink(app, text);

  await waitForStack('Tabs', routeName);
  expect(navigationRef.getCurrentRoute().params).toEqual(expected);
});

test.each([
  'https://ravelry.com.shop.example/patterns/library/night-ferry',
  `${SITE}/people/finch/stash/brook`,
  'https://ravel.me/offsite',
])('%s opens in the browser', async (url) => {
  const app = await renderApp({ api: { [EXPAND]: { url: 'https://shop.example/' } } });

  await sendLink(app, url);

  await waitFor(() =>
    expect(jest.mocked(app.services.browser.openUrl).mock.calls).toEqual([[url]]),
  );
  expect(getStack()).toEqual(['Tabs']);
});

test('a link with another scheme is refused with a message', async () => {
  const app = await renderApp();

  await sendLink(app, 'ftp://ravelry.com/patterns/library/night-ferry');

  expect(await screen.findByText('There’s no web link to open in that.')).toBeOnTheScreen();
  expect(app.services.browser.openUrl).not.toHaveBeenCalled();
});

test('a link shows its screen’s title before the server has answered', async () => {
  const app = await renderApp({ api: { [RESOLVE]: NO_RESPONSE } });

  await sendLink(app, PATTERN_URL);

  expect(screen.getByRole('heading', { name: 'Pattern' })).toBeOnTheScreen();
});

test('a link that is not found says why and offers the browser', async () => {
  const app = await renderApp({ api: { [RESOLVE]: failWith(404, 'not_found') } });
  await sendLink(app, PATTERN_URL);
  await screen.findByText(/renamed, removed or made private/);

  await app.user.press(screen.getByRole('button', { name: 'Open in browser' }));

  expect(app.services.browser.openUrl).toHaveBeenCalledWith(PATTERN_URL);
});

test('a link received offline opens when the connection returns', async () => {
  const app = await renderApp({ api, isOffline: true });
  await sendLink(app, PATTERN_URL);
  await screen.findByText('This link will open when you’re back online.');

  await app.setOffline(false);

  await waitForStack('Tabs', 'PatternDetail');
});

test('a link that was opened before opens offline after a restart', async () => {
  const app = await renderApp({ api });
  await sendLink(app, PATTERN_URL);
  await waitForStack('Tabs', 'PatternDetail');
  await app.setOffline(true);
  await app.restart();

  await sendLink(app, PATTERN_URL);

  await waitForStack('Tabs', 'PatternDetail');
});

test('a link received while signed out opens after sign-in', async () => {
  const app = await renderApp({ api, session: null });
  await sendLink(app, PATTERN_URL);

  await app.signIn();

  await waitForStack('Tabs', 'PatternDetail');
});
