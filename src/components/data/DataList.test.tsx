import { CONNECTION_FAILURE, failWith, NO_RESPONSE, renderApp } from '../../../test/app';

import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import Toast from 'react-native-toast-message';

jest.mock('@/navigation/appAreas', () => ({
  APP_AREAS: [require('../../../test/app/sampleArea').sampleArea],
}));

/** A page is an array of rows, or a reply that fails. */
function servePages(...pages) {
  return ({ query }) => {
    const pageIndex = Number(query.get('page'));
    const nextPage = pageIndex + 1 < pages.length ? pageIndex + 1 : undefined;
    const page = pages[pageIndex];
    return Array.isArray(page) ? { rows: page, nextPage } : page;
  };
}

function renderList(...pages) {
  return renderApp({ api: { 'GET /rows': servePages(...pages) } });
}

describe('DataList', () => {
  it('shows a skeleton while the first page loads', async () => {
    await renderList(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('shows the empty state without rows', async () => {
    await renderList([]);

    expect(await screen.findByText('No rows')).toBeVisible();
  });

  it('loads after Retry in the error state', async () => {
    const app = await renderList(failWith(403, 'forbidden'));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    app.api.on('GET /rows', servePages(['Beanie']));

    await app.user.press(retryButton);

    expect(await screen.findByText('Beanie')).toBeVisible();
  });

  it('keeps cached rows and offers Retry in a toast after two server errors', async () => {
    const app = await renderList(['Beanie']);
    await screen.findByText('Beanie');
    app.api.on('GET /rows', failWith(503, 'upstream_unavailable'));
    await app.restart();
    await screen.findByText(/Ravelry isn’t responding/);
    expect(screen.getByText('Beanie')).toBeVisible();
    app.api.on('GET /rows', servePages(['Cowl']));

    await app.user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Cowl')).toBeVisible();
  });

  it.each([
    [
      'the list is retried',
      (app) => app.user.press(screen.getAllByRole('button', { name: 'Retry' })[0]),
    ],
    ['the device goes offline', (app) => app.setOffline(true)],
  ])('hides the error toast when %s', async (_name, resolveError) => {
    const app = await renderList(failWith(503, 'upstream_unavailable'));
    await waitFor(() => expect(screen.getAllByText(/Ravelry isn’t responding/)).toHaveLength(2));
    app.api.on('GET /rows', NO_RESPONSE);
    const hideToast = jest.spyOn(Toast, 'hide').mockClear();

    await resolveError(app);

    expect(hideToast).toHaveBeenCalledTimes(1);
  });

  it('loads when the network returns', async () => {
    const app = await renderApp({ isOffline: true, api: { 'GET /rows': servePages(['Beanie']) } });
    expect(screen.getByText('Needs connection')).toBeVisible();

    await app.setOffline(false);

    expect(await screen.findByText('Beanie')).toBeVisible();
  });

  it('shows cached rows with the Offline banner on an offline launch', async () => {
    const app = await renderList(['Beanie']);
    await screen.findByText('Beanie');
    await app.setOffline(true);

    await app.restart();

    expect(screen.getByText('Beanie')).toBeVisible();
    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('shows the Offline banner until an unreachable server responds again', async () => {
    const app = await renderList(CONNECTION_FAILURE);
    await screen.findByText('Offline');

    app.api.on('GET /rows', servePages(['Beanie']));

    expect(await screen.findByText('Beanie')).toBeVisible();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('shows a row that two pages contain once', async () => {
    await renderList(['Beanie'], ['Beanie', 'Cowl']);

    await screen.findByText('Cowl');

    expect(screen.getAllByText('Beanie')).toHaveLength(1);
  });

  it('continues past pages without rows', async () => {
    await renderList([], ['Beanie'], [], ['Cowl']);

    expect(await screen.findByText('Cowl')).toBeVisible();
  });

  it('offers "Load more" after four pages without rows', async () => {
    const app = await renderList([], [], [], [], ['Beanie']);

    await app.user.press(await screen.findByRole('button', { name: 'Load more' }));

    expect(await screen.findByText('Beanie')).toBeVisible();
  });

  it('shows that the next page is loading', async () => {
    await renderList(['Beanie'], NO_RESPONSE);

    expect(await screen.findByRole('progressbar', { name: 'Loading more…' })).toBeVisible();
  });

  it('retries a failed next page on request', async () => {
    const app = await renderList(['Beanie'], failWith(403, 'forbidden'));
    await screen.findByText('Couldn’t load more.');
    app.api.on('GET /rows', servePages(['Beanie'], ['Cowl']));

    await app.user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Cowl')).toBeVisible();
  });

  it('refetches on a pull', async () => {
    const app = await renderList(['Beanie']);
    await screen.findByText('Beanie');
    app.api.on('GET /rows', servePages(['Cowl']));

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Cowl')).toBeVisible();
  });
});

describe('DataDetail', () => {
  it.each([
    ['its content', { name: 'Ember Star' }, 'Ember Star'],
    ['a removed record', failWith(404, 'not_found'), 'Not found'],
    ['the cause of an error', failWith(403, 'forbidden'), /doesn’t have access/],
    ['an unreachable server', CONNECTION_FAILURE, 'Needs connection'],
  ])('shows %s', async (_name, reply, expected) => {
    await renderApp({ route: ['Detail'], api: { 'GET /rows': NO_RESPONSE, 'GET /detail': reply } });

    expect(await screen.findByText(expected)).toBeVisible();
  });
});
