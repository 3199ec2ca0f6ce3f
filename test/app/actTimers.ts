import { act } from '@testing-library/react-native';

const nodeSetTimeout = globalThis.setTimeout;

/**
 * React Navigation, FlashList and TanStack Query update state from timers. While a test waits for
 * an element, the act environment is off, so `act` renders those updates and their effects at once.
 * Otherwise the test is awaiting an `act` of its own, whose queue a second `act` would discard.
 */
function setTimeoutInAct(callback, delay, ...args) {
  function runCallback() {
    if (globalThis.IS_REACT_ACT_ENVIRONMENT) callback(...args);
    else act(() => void callback(...args));
  }
  return nodeSetTimeout(runCallback, delay);
}

globalThis.setTimeout = setTimeoutInAct;
