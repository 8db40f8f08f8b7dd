import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPushGateway } from '@/api/pushGateway';
import { getApiUrl } from '@/config/apiUrl';
import type { AppServices } from '@/services/context';

import { appleSignIn } from './appleSignIn';
import { browser } from './browser';
import { calendar } from './calendar';
import { contacts } from './contacts';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { localization } from './localization';
import { location } from './location';
import { selectMapView } from './map/selectMapView';
import { network } from './network';
import { createPushReceiver } from './pushReceiver';
import { secureStorage } from './secureStorage';
import { createServerConnection } from './server';
import { shareSheet } from './shareSheet';
import { system } from './system';
import { VideoPlayer } from './VideoPlayer';

export function createDeviceServices(): AppServices {
  const pushReceiver = createPushReceiver();
  return {
    appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
    browser,
    cacheStorage: AsyncStorage,
    calendar,
    contacts,
    DatePicker,
    haptics,
    localization,
    location,
    MapView: selectMapView(),
    network,
    pushGateway: createPushGateway(pushReceiver),
    pushReceiver,
    secureStorage,
    server: createServerConnection(getApiUrl()),
    shareSheet,
    system,
    VideoPlayer,
  };
}
