import '../../test/app/environment';

import { focusManager, QueryObserver } from '@tanstack/react-query';

import { activateAccount } from '@/storage/createStore';
import { cacheStorage } from '@/storage/mmkv';
import { pinQuery } from '@/storage/pinnedQueries';
import { createQueryCacheStorage, MAX_HISTORY_SIZE } from '@/storage/queryCacheStorage';

import { ApiError } from './errors';
import { createQueryClient, PERMANENT_QUERY } from './queryClient';
import { persistQueries, WRITE_DELAY_MS } from './queryPersistence';

const YEAR_MS = 365 * 24 * 3_600_000;

function launchClient(userId = 1) {
  activateAccount(userId);
  const client = createQueryClient(() => jest.fn());
  persistQueries(client, createQueryCacheStorage(userId));
  return client;
}

async function storeQuery(client, name, data, options = {}) {
  await client.fetchQuery({ queryKey: [name], queryFn: async () => data, ...options });
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
}

function getFirstResult(client, name) {
  return new QueryObserver(client, { queryKey: [name] }).getCurrentResult();
}

async function overflowHistory(client) {
  for (const name of ['a', 'b', 'c'])
    await storeQuery(client, name, 'x'.repeat(MAX_HISTORY_SIZE * 0.4));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the persisted cache', () => {
  it('has stale data on the first render after a launch', async () => {
    await storeQuery(launchClient(), 'hat', 'Beanie');

    expect(getFirstResult(launchClient(), 'hat')).toMatchObject({ data: 'Beanie', isStale: true });
  });

  it('is separate for each account', async () => {
    await storeQuery(launchClient(1), 'stash', 'DK', PERMANENT_QUERY);

    expect(getFirstResult(launchClient(2), 'stash').data).toBeUndefined();
  });

  it('defers a write', () => {
    launchClient().setQueryData(['hat'], 'Beanie');

    expect(cacheStorage.getAllKeys()).toEqual([]);
  });

  it('writes at once when the app leaves the foreground', () => {
    launchClient().setQueryData(['hat'], 'Beanie');

    focusManager.setFocused(false);

    expect(getFirstResult(launchClient(), 'hat').data).toBe('Beanie');
  });

  it('evicts the oldest history beyond the size limit', async () => {
    await overflowHistory(launchClient());

    const client = launchClient();
    const actual = ['a', 'b', 'c'].filter((name) => getFirstResult(client, name).isSuccess);
    expect(actual).toEqual(['b', 'c']);
  });

  it('keeps a permanent query through eviction and a year', async () => {
    const client = launchClient();
    await storeQuery(client, 'stash', 'DK', PERMANENT_QUERY);

    await overflowHistory(client);
    jest.setSystemTime(Date.now() + YEAR_MS);

    expect(launchClient().getQueryData(['stash'])).toBe('DK');
  });

  it('keeps a pinned query through eviction', async () => {
    const client = launchClient();
    await storeQuery(client, 'hat', 'Beanie');
    pinQuery(['hat']);

    await overflowHistory(client);

    expect(getFirstResult(launchClient(), 'hat').data).toBe('Beanie');
  });

  it('evicts a record that the server no longer has', async () => {
    const client = launchClient();
    await storeQuery(client, 'hat', 'Beanie');

    const queryFn = () => Promise.reject(new ApiError('not_found', 404));
    await client.prefetchQuery({ queryKey: ['hat'], queryFn, staleTime: 0 });

    expect(getFirstResult(launchClient(), 'hat').data).toBeUndefined();
  });

  it('omits a query whose persistence is "none"', async () => {
    await storeQuery(launchClient(), 'link', 'signed', { meta: { persistence: 'none' } });

    expect(cacheStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the first three pages of a paged query', async () => {
    await storeQuery(launchClient(), 'search', { pages: [1, 2, 3, 4], pageParams: [0, 1, 2, 3] });

    const expected = { pages: [1, 2, 3], pageParams: [0, 1, 2] };
    expect(getFirstResult(launchClient(), 'search').data).toEqual(expected);
  });
});

describe('the retry rule', () => {
  function observeFailingQuery(error, meta) {
    const onServerError = jest.fn(() => jest.fn());
    const queryFn = jest.fn().mockRejectedValue(error);
    const client = createQueryClient(onServerError);
    new QueryObserver(client, { queryKey: ['hat'], queryFn, meta }).subscribe(() => {});
    return { queryFn, onServerError };
  }

  it('waits 2 seconds before the retry', async () => {
    const { queryFn } = observeFailingQuery(new ApiError('internal', 500));

    await jest.advanceTimersByTimeAsync(1_999);
    expect(queryFn).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['rate_limited', 429, 2],
    ['unavailable', 503, 2],
    ['outcome_unknown', 502, 1],
    ['not_found', 404, 1],
    ['network_error', null, 1],
  ])('after %s (%p) makes %d attempts', async (code, status, expected) => {
    const { queryFn } = observeFailingQuery(new ApiError(code, status));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(queryFn).toHaveBeenCalledTimes(expected);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isSilent %p reports %d errors', async (isSilent, expected) => {
    const { onServerError } = observeFailingQuery(new ApiError('internal', 500), { isSilent });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onServerError).toHaveBeenCalledTimes(expected);
  });
});
