import { addEventListener } from 'expo-linking';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { Colors } from '@/constants/theme';
import type { InAppBrowser } from '@/services/interfaces';

async function closePage(): Promise<void> {
  // Android cannot close a Custom Tab. There the page's return link brings the app back.
  if (Platform.OS !== 'ios') return;
  try {
    await dismissBrowser();
  } catch {
    // It rejects if no page is open, as after the user has closed it.
  }
}

async function openPage(url: string): Promise<void> {
  // On iOS the page would keep covering the app after it has opened a link to the app.
  const linkSubscription = addEventListener('url', () => void closePage());
  try {
    await openBrowserAsync(url, { controlsColor: Colors.primary, dismissButtonStyle: 'close' });
  } finally {
    linkSubscription.remove();
  }
}

export const browser: InAppBrowser = { openPage, closePage };
