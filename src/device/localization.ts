import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Localization } from '@/services/interfaces';

const RELOADED_DIRECTION_KEY = 'reva.reloadedDirection';

export const localization: Localization = {
  // React Native mirrors `left` in a right-to-left layout, but not an unset alignment.
  startTextAlign: 'left',
  // Android before version 15 reports Hebrew by its former code, `iw`.
  getDeviceLanguage: () =>
    ['he', 'iw'].includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en',
  async applyDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    const hasJustReloaded = (await AsyncStorage.getItem(RELOADED_DIRECTION_KEY)) === String(isRtl);
    // Expo Go resets the direction on every load, so a second reload would start an endless loop.
    if (I18nManager.isRTL === isRtl || hasJustReloaded) {
      await AsyncStorage.removeItem(RELOADED_DIRECTION_KEY);
      return;
    }
    await AsyncStorage.setItem(RELOADED_DIRECTION_KEY, String(isRtl));
    await reloadAppAsync('Layout direction changed');
  },
};
