import { act } from '@testing-library/react-native';

const nodeSetTimeout = globalThis.setTimeout;

/**
 * React Navigation, FlashList and TanStack Query update state from timers, which can fire between
 * two steps of a test. Testing Library clears IS_REACT_ACT_ENVIRONMENT only while it waits.
 */
function setTimeoutInAct(
  callback: (...args: unknown[]) => void,
  delay?: number,
  ...args: unknown[]
) {
  return nodeSetTimeout(() => {
    if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(() => void callback(...args));
    else callback(...args);
  }, delay);
}

globalThis.setTimeout = setTimeoutInAct;
