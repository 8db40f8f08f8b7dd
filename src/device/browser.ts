import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { Colors } from '@/constants/theme';
import type { InAppBrowser } from '@/services/interfaces';

export const browser: InAppBrowser = {
  async openPage(url) {
    await openBrowserAsync(url, { controlsColor: Colors.primary });
  },
  async closePage() {
    // Android cannot close a Custom Tab. There the page's return link brings the app back.
    if (Platform.OS === 'ios') await dismissBrowser();
  },
};
