import AsyncStorage from '@react-native-async-storage/async-storage';

import { getApiUrl } from '@/config/apiUrl';
import { location } from '@/device/location';
import { createServerConnection } from '@/device/server';
import type { AppServices } from '@/services/context';
import type { InAppBrowser, Localization, NetworkMonitor } from '@/services/interfaces';
import { showToast } from '@/stores/toast';

import { FakeDevice } from '../standIns/FakeDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { API_URL_STORAGE_KEY } from './storageKeys';

const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    listener(navigator.onLine);
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(navigator.onLine), subscription);
    }
    return () => subscription.abort();
  },
};

const localization: Localization = {
  startTextAlign: undefined,
  getDeviceLanguage: () => (navigator.language.startsWith('he') ? 'he' : 'en'),
  async applyDirection(isRtl) {
    document.dir = isRtl ? 'rtl' : 'ltr';
  },
};

function createPopupBrowser(): InAppBrowser {
  let popup: Window | null = null;
  return {
    async openPage(url) {
      popup = window.open(url, 'reva', 'width=390,height=720');
    },
    closePage: async () => popup?.close(),
  };
}

/** Uses the browser where it has the feature, and the fake device elsewhere. */
export function createPreviewServices(): AppServices {
  const server = createServerConnection(localStorage.getItem(API_URL_STORAGE_KEY) ?? getApiUrl());
  return {
    ...new FakeDevice().createServices(server),
    browser: createPopupBrowser(),
    cacheStorage: AsyncStorage,
    DatePicker: BrowserDatePicker,
    localization,
    location,
    network,
    secureStorage: AsyncStorage,
    shareSheet: {
      async shareText(message) {
        await navigator.clipboard.writeText(message);
        showToast('Copied. A phone opens its share sheet here.');
      },
    },
  };
}
