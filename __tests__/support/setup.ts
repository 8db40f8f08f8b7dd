import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { resetDeviceClock } from './clock';

jest.mock('axios', () => globalThis.nodeAxios);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On a slow machine one render can outlast a toast, which would then vanish before a test reads it.
jest.mock('@/stores/toast', () => ({ ...jest.requireActual('@/stores/toast'), hideToast() {} }));

// Unlike a phone's WebSocket, ws throws an error event that has no listener.
globalThis.WebSocket = class extends globalThis.NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

// Hermes lacks these, and Node must not hide that.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}

// The query cache's garbage collection timers would keep Jest running for weeks.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 60_000 });

// Responses and socket events arrive at any time, as on a phone, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(resetDeviceClock);
