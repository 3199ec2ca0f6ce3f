import { act } from '@testing-library/react-native';

const nodeSetTimeout = globalThis.setTimeout;

/**
 * React Navigation, FlashList and TanStack Query update state from timers, which can fire between
 * two steps of a test.
 */
function setTimeoutInAct(callback, delay, ...args) {
  return nodeSetTimeout(() => act(() => void callback(...args)), delay);
}

globalThis.setTimeout = setTimeoutInAct;
