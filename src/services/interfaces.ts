import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { TextStyle } from 'react-native';

import type { Coordinates, Language } from '@/api/generated';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface ServerConnection {
  baseUrl: string;
  /** Defaults to axios's own adapter. */
  httpAdapter?: AxiosAdapter;
  openSocket(path: string): LiveSocket;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface LocationProvider extends PermissionGate {
  getPosition(): Promise<Coordinates>;
}

export type ContactSelection =
  | { status: 'picked'; name: string; phones: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ContactPicker {
  pickContact(): Promise<ContactSelection>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name on the first sign-in only. */
  fullName: string | null;
}

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export interface InAppBrowser {
  /** Resolving says nothing about the page: Android resolves on opening, iOS on dismissal. */
  openPage(url: string): Promise<void>;
  closePage(): Promise<void>;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  /** Shares the file itself, because a clip's URL expires. */
  shareVideo(url: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  location: string;
  start: Date;
  end: Date;
}

export interface CalendarWriter {
  /** `unconfirmed` means that the platform does not report what the user chose. */
  addEvent(event: CalendarEvent): Promise<'saved' | 'unconfirmed' | 'cancelled' | 'denied'>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface Localization {
  /** The `textAlign` value that aligns text to the start of the layout direction. */
  startTextAlign: TextStyle['textAlign'];
  getDeviceLanguage(): Language;
  /** Reloads the app if the layout direction has to change. */
  applyDirection(isRtl: boolean): Promise<void>;
}

export interface SystemActions {
  openSettings(): Promise<void>;
  generateUuid(): string;
}

/** Dates are calendar dates in the form 2027-01-31. */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
