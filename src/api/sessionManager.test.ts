import '../../test/app/environment';

import { CONNECTION_FAILURE, failWith, installApiStub, NO_RESPONSE } from '../../test/app/apiStub';
import { createTestSession, OTHER_MEMBER, WREN } from '../../test/app/sessions';
import { createTestServices } from '../../test/services';
import { createApiClient } from './client';
import { useConnectionStore } from './connection';
import { requestLibraryConsent } from './consent';
import { createSessionManager } from './sessionManager';
import { SESSION_KEY } from './sessionStorage';
import { READ_TIMEOUT_MS, SLOW_READ_THRESHOLD_MS, WRITE_TIMEOUT_MS } from './transport';

const REFRESHED = createTestSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });

async function startSession({ remainingSeconds = 3600 } = {}) {
  const api = installApiStub({ 'GET /readyz': undefined, 'POST /auth/refresh': REFRESHED });
  const services = createTestServices();
  const manager = createSessionManager(services);
  const expiresAt = new Date(Date.now() + remainingSeconds * 1000).toISOString();
  await manager.startSession(createTestSession({ expiresAt }));
  const credentials = manager.getCredentials(WREN.userId);
  const client = createApiClient(services, credentials.authorize);

  return {
    api,
    services,
    manager,
    credentials,
    /** Resolves to the error, or to null on success. */
    sendRequest: (signal) =>
      client.GET('/readyz', { signal }).then(
        () => null,
        (error) => error,
      ),
    getSentTokens: () => api.getCalls('GET /readyz').map(({ headers }) => headers.authorization),
    readStoredSession: async () => JSON.parse(await services.secureStore.getItem(SESSION_KEY)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('refresh', () => {
  it('adopts a changed username', async () => {
    const { api, manager, sendRequest } = await startSession({ remainingSeconds: 59 });
    api.on('POST /auth/refresh', { ...REFRESHED, username: 'renamed' });

    await sendRequest();

    expect(manager.store.getState().account.username).toBe('renamed');
  });

  it.each([
    [61, 'Bearer access-1'],
    [59, 'Bearer access-2'],
  ])('with %d seconds remaining sends %s', async (remainingSeconds, expected) => {
    const { sendRequest, getSentTokens } = await startSession({ remainingSeconds });

    await sendRequest();

    expect(getSentTokens()).toEqual([expected]);
  });

  it('runs once for ten requests at token expiry', async () => {
    const { api, sendRequest, getSentTokens } = await startSession({ remainingSeconds: 0 });

    await Promise.all(Array.from({ length: 10 }, () => sendRequest()));

    expect(api.getCalls('POST /auth/refresh')).toHaveLength(1);
    expect(getSentTokens()).toEqual(Array(10).fill('Bearer access-2'));
  });

  it('runs once for ten requests that get a 401', async () => {
    const { api, sendRequest } = await startSession();
    api.on('GET /readyz', ({ headers }) =>
      headers.authorization === 'Bearer access-1' ? failWith(401, 'unauthorized') : undefined,
    );

    const actual = await Promise.all(Array.from({ length: 10 }, () => sendRequest()));

    expect(actual).toEqual(Array(10).fill(null));
    expect(api.getCalls('POST /auth/refresh')).toHaveLength(1);
  });

  it('is not repeated after a second 401', async () => {
    const { api, sendRequest, getSentTokens } = await startSession();
    api.on('GET /readyz', failWith(401, 'unauthorized'));

    expect(await sendRequest()).toMatchObject({ code: 'unauthorized' });
    expect(getSentTokens()).toEqual(['Bearer access-1', 'Bearer access-2']);
  });

  it('stores the new tokens', async () => {
    const { sendRequest, readStoredSession } = await startSession({ remainingSeconds: 0 });

    await sendRequest();

    expect(await readStoredSession()).toEqual(REFRESHED);
  });

  it.each([
    ['a lost response', CONNECTION_FAILURE],
    ['a timeout', NO_RESPONSE],
    ['a 5xx', failWith(503, 'upstream_unavailable')],
    ['a 403', failWith(403, 'forbidden')],
  ])('keeps the session after %s', async (_name, failure) => {
    const { api, manager, sendRequest } = await startSession({ remainingSeconds: 0 });
    api.once('POST /auth/refresh', failure);

    const failedRequest = sendRequest();
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

    expect(await failedRequest).toBeInstanceOf(Error);
    expect(manager.store.getState().status).toBe('signedIn');
    expect(await sendRequest()).toBeNull();
  });

  it('leaves an unexpired token in use when it fails', async () => {
    const { api, sendRequest, getSentTokens } = await startSession({ remainingSeconds: 30 });
    api.on('POST /auth/refresh', failWith(503, 'unavailable'));

    await sendRequest();

    expect(getSentTokens()).toEqual(['Bearer access-1']);
  });

  it('clears the session when it is refused', async () => {
    const { api, manager, sendRequest, readStoredSession } = await startSession({
      remainingSeconds: 0,
    });
    api.on('POST /auth/refresh', failWith(401, 'refresh_refused'));

    expect(await sendRequest()).toMatchObject({ code: 'session_expired' });
    expect(manager.store.getState().status).toBe('expired');
    expect(await readStoredSession()).toBeNull();
  });

  it('does not undo a sign-out that it overlaps', async () => {
    const { api, manager, sendRequest, readStoredSession } = await startSession({
      remainingSeconds: 0,
    });
    api.on('POST /auth/refresh', () => manager.signOut().then(() => REFRESHED));

    expect(await sendRequest()).toMatchObject({ code: 'session_expired' });
    expect(await readStoredSession()).toBeNull();
  });
});

describe('credentials', () => {
  it("never send another member's token", async () => {
    const { manager, sendRequest, getSentTokens } = await startSession();
    await manager.startSession(createTestSession(OTHER_MEMBER));

    expect(await sendRequest()).toMatchObject({ code: 'session_expired' });
    expect(getSentTokens()).toEqual([]);
  });

  it('are revoked on sign-out, without waiting for the server', async () => {
    const { api, manager } = await startSession();
    api.on('POST /auth/logout', NO_RESPONSE);

    await manager.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.getCalls('POST /auth/logout')[0].body).toEqual({ refreshToken: 'refresh-1' });
  });
});

describe('library consent', () => {
  async function answerConsent(query, callbackReply) {
    const fixture = await startSession();
    const { api, services, credentials } = fixture;
    api.on('POST /auth/library/start', { authorizationUrl: 'https://ravelry.test', state: 's' });
    api.on('POST /auth/library/callback', callbackReply);
    const url = `woolwren://auth?state=s&${query}`;
    services.browser.openAuthSession.mockResolvedValue({ outcome: 'returned', url });
    const outcome = await requestLibraryConsent(services, credentials).catch(({ code }) => code);
    return { ...fixture, outcome };
  }

  it('replaces the session when it is approved', async () => {
    const { outcome, readStoredSession } = await answerConsent('code=c', REFRESHED);

    expect(outcome).toBe('approved');
    expect(await readStoredSession()).toEqual(REFRESHED);
  });

  it.each([
    ['denied', 'error=access_denied'],
    ['account_mismatch', 'code=c'],
  ])('keeps the session when it ends as %s', async (expected, query) => {
    const { outcome, credentials } = await answerConsent(query, failWith(403, 'account_mismatch'));

    expect(outcome).toBe(expected);
    expect(await credentials.getAccessToken()).toBe('access-1');
  });
});

describe('requests', () => {
  it('count as slow before they time out', async () => {
    const { api, sendRequest } = await startSession();
    api.on('GET /readyz', NO_RESPONSE);

    const request = sendRequest();
    await jest.advanceTimersByTimeAsync(SLOW_READ_THRESHOLD_MS);
    expect(useConnectionStore.getState().slowRequestCount).toBe(1);
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);

    expect(await request).toMatchObject({ code: 'request_timeout' });
    expect(useConnectionStore.getState()).toMatchObject({
      slowRequestCount: 0,
      isServerReachable: false,
    });
  });

  it('leave the server reachable when they are cancelled', async () => {
    const { api, sendRequest } = await startSession();
    api.on('GET /readyz', NO_RESPONSE);
    const controller = new AbortController();

    const request = sendRequest(controller.signal);
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();

    expect(await request).toMatchObject({ code: 'cancelled' });
    expect(useConnectionStore.getState().isServerReachable).toBe(true);
  });

  it('report a failure with only its route, status and code', async () => {
    const { api, services, sendRequest } = await startSession();
    api.on('GET /readyz', failWith(500, 'internal'));

    await sendRequest();

    const expected = { method: 'GET', route: '/readyz', status: 500, code: 'internal' };
    expect(services.crashReporter.reportFailedCall).toHaveBeenCalledWith(expected);
  });
});
