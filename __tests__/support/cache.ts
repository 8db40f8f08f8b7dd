import { waitFor } from '@testing-library/react-native';

export function readCache(device) {
  return [...device.cacheStorage.values.values()].join();
}

/** The app writes its query cache to storage at most once a second. */
export function waitUntilCached(device, text) {
  return waitFor(() => expect(readCache(device)).toContain(text));
}
