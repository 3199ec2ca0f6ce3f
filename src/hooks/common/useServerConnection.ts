import { useEffect } from 'react';

import type { AccountScope } from '@/api/accountScope';
import { useConnectionStore } from '@/api/connection';
import { refetchFailedQueries } from '@/api/queryClient';
import { useSessionStatus } from '@/api/sessionContext';
import { sendRequest } from '@/api/transport';
import { useServices } from '@/services';

export const PROBE_INTERVAL_MS = 5_000;

/**
 * While the app is in the foreground, has a network and is signed in: keeps the event socket
 * connected, probes an unreachable server, and refetches failed queries when it responds again.
 */
export function useServerConnection(scope: AccountScope | null): void {
  const { apiUrl } = useServices();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const canConnect = useConnectionStore((state) => state.isForeground && state.hasNetwork);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  const activeScope = isSignedIn && canConnect ? scope : null;

  useEffect(() => activeScope?.eventSocket.connect(), [activeScope]);

  useEffect(() => {
    if (!activeScope) return;
    if (isServerReachable) return refetchFailedQueries(activeScope.queryClient);

    const controller = new AbortController();
    const probe = {
      method: 'GET',
      url: `${apiUrl}/healthz`,
      headers: {},
      signal: controller.signal,
    };
    // `sendRequest` records the outcome in the connection state.
    const timer = setInterval(() => sendRequest(probe).catch(() => undefined), PROBE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [activeScope, isServerReachable, apiUrl]);
}
