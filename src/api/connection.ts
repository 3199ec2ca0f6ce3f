import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

interface ConnectionState {
  isForeground: boolean;
  hasNetwork: boolean;
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean;
  slowRequestCount: number;
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  isForeground: true,
  hasNetwork: true,
  isServerReachable: true,
  slowRequestCount: 0,
}));

/** True without a network, and while the server is unreachable or slow. */
export function useIsOffline(): boolean {
  return useConnectionStore(
    (state) => !state.hasNetwork || !state.isServerReachable || state.slowRequestCount > 0,
  );
}

/** Reports network and foreground changes to TanStack Query. Returns a function that stops. */
export function watchDeviceState(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    useConnectionStore.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    const isForeground = status !== 'background';
    useConnectionStore.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
