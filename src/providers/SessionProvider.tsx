import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { syncAccountScope } from '@/api/accountScopeStore';
import { watchDeviceState } from '@/api/connection';
import { SessionManagerContext } from '@/api/sessionContext';
import { createSessionManager } from '@/api/sessionManager';
import { showErrorToast } from '@/components/data/showErrorToast';
import { useServices } from '@/services';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));

  useEffect(() => watchDeviceState(), []);

  useEffect(() => {
    const stopSyncing = syncAccountScope(services, sessionManager, showErrorToast);
    void sessionManager.restoreSession();
    return stopSyncing;
  }, [services, sessionManager]);

  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
