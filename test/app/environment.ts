// The library's own cleanup yields to timers while the app is still mounted and outside `act`.
import '@testing-library/react-native/dont-cleanup-after-each';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useConnectionStore } from '@/api/connection';
import { activateAccount } from '@/storage/createStore';
import { cacheStorage, dataStorage } from '@/storage/mmkv';

import './actTimers';
import { abortPendingRequests } from './apiStub';
import { installSocketStub } from './socketStub';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_algorithm: string, text: string, options?: { encoding: string }) =>
      createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

// The garbage collection timers of queries would keep Jest running for minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const networkListeners = new Set<(state: NetInfoState) => void>();
let isConnected = true;

export function setNetworkConnected(value: boolean): void {
  isConnected = value;
  networkListeners.forEach((listener) => listener({ isConnected } as NetInfoState));
}

beforeEach(() => {
  dataStorage.clearAll();
  cacheStorage.clearAll();
  activateAccount(null);
  installSocketStub();
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

  isConnected = true;
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected } as NetInfoState);
    return () => void networkListeners.delete(listener);
  });
});

afterEach(async () => {
  await cleanupAsync();
  abortPendingRequests();
});
