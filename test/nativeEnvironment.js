const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/**
 * The native presets stub `fetch` and omit `WebSocket`. This environment exposes Node's
 * implementations as `nodeGlobals`, for tests that call a loopback server.
 */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, WebSocket };
  }
};
