require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// MMKV uses its own in-memory implementation under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));

// Metro bundles this package's source; its `main` build has worklets in an obsolete format.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

// FlashList renders no rows until it has measured a non-empty viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// React Native's Jest preset lacks these globals. The app is never idle unless a test says so.
globalThis.requestIdleCallback = () => 0;
globalThis.cancelIdleCallback = () => {};
