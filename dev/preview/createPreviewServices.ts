import AsyncStorage from '@react-native-async-storage/async-storage';

import { getApiUrl } from '@/config/apiUrl';
import { location } from '@/device/location';
import { createTileMapView } from '@/device/map/TileMapView';
import { createServerConnection } from '@/device/server';
import { VideoPlayer } from '@/device/VideoPlayer';
import { isRtl } from '@/i18n';
import type { AppServices } from '@/services/context';
import type { InAppBrowser, Localization, NetworkMonitor } from '@/services/interfaces';
import { showToast } from '@/stores/toast';

import { FakeDevice } from '../standIns/FakeDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { API_URL_STORAGE_KEY } from './storageKeys';
import { createTileBlobs } from './tileBlobs';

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
  get startTextAlign() {
    return isRtl() ? 'right' : 'left';
  },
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

async function copyToClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showToast('Copied. A phone opens its share sheet here.');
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
    MapView: createTileMapView(createTileBlobs),
    network,
    secureStorage: AsyncStorage,
    shareSheet: { shareText: copyToClipboard, shareVideo: copyToClipboard },
    VideoPlayer,
  };
}
