import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services';

import { createApiClient, getData, type Authorize, type ClientServices } from './client';
import { ApiError, hasErrorCode } from './errors';
import { createSessionStorage, type Session } from './sessionStorage';

export const REFRESH_MARGIN_MS = 60_000;

export type Account = Pick<Session, 'userId' | 'username' | 'avatarUrl'>;

/** "expired" follows a refused refresh: the tokens are gone and the account's screens remain. */
export type SessionState =
  | { status: 'loading' | 'signedOut'; account: null }
  | { status: 'signedIn' | 'expired'; account: Account };

/** Bound to one member. Every function rejects with `session_expired` for any other session. */
export interface Credentials {
  getAccessToken: () => Promise<string>;
  /** Returns a token other than `rejectedToken`, refreshing unless another request already has. */
  renewAccessToken: (rejectedToken: string) => Promise<string>;
  authorize: Authorize;
  /** Replaces the session with the result of `exchange`, which never overlaps a refresh. */
  replaceSession: (exchange: (session: Session) => Promise<Session>) => Promise<void>;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  getCredentials: (userId: number) => Credentials;
}

function getRemainingMs(session: Session): number {
  return Date.parse(session.expiresAt) - Date.now();
}

export function createSessionManager(
  services: ClientServices & Pick<Services, 'secureStore'>,
): SessionManager {
  const api = createApiClient(services);
  const storage = createSessionStorage(services);
  const store = createStore<SessionState>()(() => ({ status: 'loading', account: null }));
  let currentSession: Session | null = null;
  let pendingExchange: Promise<void> | null = null;

  function activateSession(session: Session): void {
    const { userId, username, avatarUrl } = session;
    currentSession = session;
    store.setState({ status: 'signedIn', account: { userId, username, avatarUrl } });
  }

  function clearSession(status: 'signedOut' | 'expired'): Promise<void> {
    const { account } = store.getState();
    currentSession = null;
    pendingExchange = null;
    store.setState(
      status === 'expired' && account
        ? { status, account }
        : { status: 'signedOut', account: null },
    );
    return storage.write(null);
  }

  function requireSession(userId: number): Session {
    if (currentSession?.userId !== userId) throw new ApiError('session_expired');
    return currentSession;
  }

  /** The result is discarded if `session` has ended in the meantime. */
  async function exchangeSession(session: Session, request: Promise<Session>): Promise<void> {
    try {
      const nextSession = await request;
      if (currentSession !== session) return;
      await storage.write(nextSession);
      if (currentSession !== session) return;
      if (nextSession.username === session.username) currentSession = nextSession;
      else activateSession(nextSession);
    } catch (error) {
      if (!hasErrorCode(error, 'refresh_refused')) throw error;
      if (currentSession === session) await clearSession('expired');
    }
  }

  function startExchange(session: Session, request: Promise<Session>): Promise<void> {
    const exchange = exchangeSession(session, request).finally(() => {
      if (pendingExchange === exchange) pendingExchange = null;
    });
    pendingExchange = exchange;
    return exchange;
  }

  function refreshSession(session: Session): Promise<void> {
    const body = { refreshToken: session.refreshToken };
    return pendingExchange ?? startExchange(session, getData(api.POST('/auth/refresh', { body })));
  }

  function getCredentials(userId: number): Credentials {
    async function getAccessToken(): Promise<string> {
      const session = requireSession(userId);
      if (getRemainingMs(session) > REFRESH_MARGIN_MS) return session.accessToken;
      try {
        await refreshSession(session);
      } catch (error) {
        // A token that has not expired yet still serves this request.
        if (getRemainingMs(session) <= 0) throw error;
      }
      return requireSession(userId).accessToken;
    }

    async function renewAccessToken(rejectedToken: string): Promise<string> {
      const session = requireSession(userId);
      if (session.accessToken === rejectedToken) await refreshSession(session);
      return requireSession(userId).accessToken;
    }

    const authorize: Authorize = async (send) => {
      const token = await getAccessToken();
      const result = await send({ Authorization: `Bearer ${token}` });
      if (!('status' in result) || result.status !== 401) return result;
      return send({ Authorization: `Bearer ${await renewAccessToken(token)}` });
    };

    const replaceSession: Credentials['replaceSession'] = async (exchange) => {
      await getAccessToken();
      while (pendingExchange) await pendingExchange;
      const session = requireSession(userId);
      await startExchange(session, exchange(session));
    };

    return { getAccessToken, renewAccessToken, authorize, replaceSession };
  }

  async function restoreSession(): Promise<void> {
    const session = await storage.read();
    if (session) activateSession(session);
    else store.setState({ status: 'signedOut', account: null });
  }

  async function startSession(session: Session): Promise<void> {
    await storage.write(session);
    activateSession(session);
  }

  /** Never waits for the server: offline, the deleted tokens expire without a revocation. */
  async function signOut(): Promise<void> {
    const refreshToken = currentSession?.refreshToken;
    if (refreshToken) api.POST('/auth/logout', { body: { refreshToken } }).catch(() => undefined);
    await clearSession('signedOut');
  }

  return { store, restoreSession, startSession, signOut, getCredentials };
}
