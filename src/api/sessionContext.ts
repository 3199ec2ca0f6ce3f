import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) {
    throw new Error('useSessionManager was called outside a SessionManagerContext provider');
  }
  return sessionManager;
}

export function useSessionStatus(): SessionState['status'] {
  return useStore(useSessionManager().store, (state) => state.status);
}
