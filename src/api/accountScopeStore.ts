import { Image } from 'expo-image';
import { create } from 'zustand';

import type { Services } from '@/services';
import { purgeQueryCache } from '@/storage/queryCacheStorage';

import { openAccountScope, type AccountScope } from './accountScope';
import type { ServerErrorHandler } from './queryClient';
import type { SessionManager, SessionState } from './sessionManager';

export const useAccountScopeStore = create<{ scope: AccountScope | null }>()(() => ({
  scope: null,
}));

function closeScope(): void {
  useAccountScopeStore.getState().scope?.close();
  useAccountScopeStore.setState({ scope: null });
}

/** Keeps the scope of the session's member open. Returns a function that stops and closes it. */
export function syncAccountScope(
  services: Services,
  sessionManager: SessionManager,
  onServerError: ServerErrorHandler,
): () => void {
  function applySession({ status, account }: SessionState): void {
    const { scope } = useAccountScopeStore.getState();
    if (scope && scope.account.userId === account?.userId) {
      if (account.username !== scope.account.username) {
        useAccountScopeStore.setState({ scope: { ...scope, account } });
      }
      if (status === 'signedIn') void scope.queryClient.invalidateQueries();
      return;
    }

    if (scope && status === 'signedOut') {
      purgeQueryCache(scope.account.userId);
      void Image.clearDiskCache();
      void Image.clearMemoryCache();
    }
    closeScope();
    if (account) {
      const credentials = sessionManager.getCredentials(account.userId);
      useAccountScopeStore.setState({
        scope: openAccountScope(services, account, credentials, onServerError),
      });
    }
  }

  const unsubscribe = sessionManager.store.subscribe(applySession);
  return () => {
    unsubscribe();
    closeScope();
  };
}
