import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { Coordinates, Language } from '@/api/generated';
import type { AppServices } from '@/services/context';
import type {
  CalendarEvent,
  CalendarWriter,
  ContactSelection,
  DatePickerProps,
  LocationProvider,
  ServerConnection,
} from '@/services/interfaces';

import { createFakeAppleSignIn } from './appleSignIn';
import { FakePermission } from './FakePermission';
import { FakePushGateway } from './FakePushGateway';
import { FakePushReceiver } from './FakePushReceiver';
import { Listeners } from './Listeners';
import { FakeMapView, FakeVideoPlayer } from './mediaViews';
import { MemoryStorage } from './MemoryStorage';

class FakeLocation extends FakePermission implements LocationProvider {
  position: Coordinates = { lat: 32.09, lng: 34.79 };

  async getPosition(): Promise<Coordinates> {
    return this.position;
  }
}

function FakeDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Date picker" defaultValue={value} onChangeText={onSelect} />;
}

/** A phone in memory. Tests set its answers and read what the app asked of it. */
export class FakeDevice {
  language: Language = 'en';
  contactSelection: ContactSelection = {
    status: 'picked',
    name: 'Shir Oz',
    phones: ['052-555-0105'],
  };
  calendarOutcome: Awaited<ReturnType<CalendarWriter['addEvent']>> = 'saved';
  openPageUrl: string | null = null;
  hasOpenedSettings = false;
  canShare = true;
  readonly calendarEvents: CalendarEvent[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedVideoUrls: string[] = [];
  readonly cacheStorage = new MemoryStorage();
  readonly secureStorage = new MemoryStorage();
  readonly location = new FakeLocation();
  readonly pushReceiver = new FakePushReceiver();
  readonly pushGateway = new FakePushGateway(this.pushReceiver);

  private isOnline = true;
  private readonly networkChanges = new Listeners<boolean>();

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkChanges.emit(isOnline);
  }

  createServices(server: ServerConnection): AppServices {
    return {
      appleSignIn: createFakeAppleSignIn(server),
      browser: {
        openPage: async (url) => {
          this.openPageUrl = url;
        },
        closePage: async () => {
          this.openPageUrl = null;
        },
      },
      cacheStorage: this.cacheStorage,
      calendar: {
        addEvent: async (event) => {
          this.calendarEvents.push(event);
          return this.calendarOutcome;
        },
      },
      contacts: { pickContact: async () => this.contactSelection },
      DatePicker: FakeDatePicker,
      haptics: { playFeedback: () => {} },
      localization: {
        startTextAlign: 'left',
        getDeviceLanguage: () => this.language,
        applyDirection: async () => {},
      },
      location: this.location,
      MapView: FakeMapView,
      network: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return this.networkChanges.subscribe(listener);
        },
      },
      pushGateway: this.pushGateway,
      pushReceiver: this.pushReceiver,
      secureStorage: this.secureStorage,
      server,
      shareSheet: {
        shareText: async (message) => {
          if (!this.canShare) throw new Error('FakeDevice.canShare is false');
          this.sharedTexts.push(message);
        },
        shareVideo: async (url) => {
          this.sharedVideoUrls.push(url);
        },
      },
      system: {
        openSettings: async () => {
          this.hasOpenedSettings = true;
        },
        generateUuid: () => crypto.randomUUID(),
      },
      VideoPlayer: FakeVideoPlayer,
    };
  }
}
