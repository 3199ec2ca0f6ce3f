import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Services } from '@/services';
import { activateAccount } from '@/storage/createStore';
import { createQueryCacheStorage } from '@/storage/queryCacheStorage';

import { createApiClient, type ApiClient } from './client';
import { createEventSocket, type EventSocket } from './eventSocket';
import { createQueryClient, type ServerErrorHandler } from './queryClient';
import { persistQueries } from './queryPersistence';
import type { Account, Credentials } from './sessionManager';

/** Everything that belongs to one member. It outlives an expired session, but not a sign-out. */
export interface AccountScope {
  account: Account;
  credentials: Credentials;
  api: ApiClient;
  queryClient: QueryClient;
  eventSocket: EventSocket;
  close: () => void;
}

export function openAccountScope(
  services: Services,
  account: Account,
  credentials: Credentials,
  onServerError: ServerErrorHandler,
): AccountScope {
  activateAccount(account.userId);
  const api = createApiClient(services, credentials.authorize);
  const queryClient = createQueryClient(onServerError);
  const eventSocket = createEventSocket(services.apiUrl, credentials);
  const stopPersisting = persistQueries(queryClient, createQueryCacheStorage(account.userId));

  function close(): void {
    stopPersisting();
    queryClient.clear();
    activateAccount(null);
  }

  return { account, credentials, api, queryClient, eventSocket, close };
}

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope was called outside an AccountScopeContext provider');
  return scope;
}

export function useAccount(): Account {
  return useAccountScope().account;
}

export function useApi(): ApiClient {
  return useAccountScope().api;
}
