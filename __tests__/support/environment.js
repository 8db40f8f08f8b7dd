const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Loads Node's builds of axios and ws, which React Native's export conditions would hide. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeAxios = require('axios');
    this.global.NodeWebSocket = require('ws');
  }
};
