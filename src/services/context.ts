import { type ComponentType, createContext, use } from 'react';

import type {
  AppleSignIn,
  CalendarWriter,
  ContactPicker,
  DatePickerProps,
  Haptics,
  InAppBrowser,
  KeyValueStorage,
  Localization,
  LocationProvider,
  NetworkMonitor,
  ServerConnection,
  ShareSheet,
  SystemActions,
} from './interfaces';
import type { MapViewProps, VideoPlayerProps } from './media';
import type { PushGateway, PushReceiver } from './push';

/** Everything outside the JavaScript runtime. An entry point passes it to `createApp`. */
export interface AppServices {
  /** Null on a platform without Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  browser: InAppBrowser;
  cacheStorage: KeyValueStorage;
  calendar: CalendarWriter;
  contacts: ContactPicker;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  localization: Localization;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  network: NetworkMonitor;
  pushGateway: PushGateway;
  pushReceiver: PushReceiver;
  secureStorage: KeyValueStorage;
  server: ServerConnection;
  shareSheet: ShareSheet;
  system: SystemActions;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside the tree of createApp');
  return services;
}
