import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'il.reva.app';
const BRAND_COLOR = '#008236';
const LINK_PATH_PREFIXES = ['/invite/', '/open/'];

const ENGLISH_REASONS = {
  location: 'Reva uses your location to show the nearest clubs, games and players.',
  contacts: 'Reva reads only the contact you pick, to invite them to your game.',
  calendar: 'Reva adds the games and classes you choose to your calendar.',
};
const HEBREW_REASONS: typeof ENGLISH_REASONS = {
  location: 'המיקום משמש להצגת המועדונים, המשחקים והשחקנים הקרובים אליך.',
  contacts: 'רק פרטי הקשר שבחרת נקראים, כדי לשלוח הזמנה למשחק.',
  calendar: 'הגישה ליומן משמשת להוספת המשחקים והשיעורים שבחרת.',
};

function buildLocale(appName: string, reasons: typeof ENGLISH_REASONS): object {
  return {
    android: { app_name: appName },
    ios: {
      CFBundleDisplayName: appName,
      NSCalendarsFullAccessUsageDescription: reasons.calendar,
      NSCalendarsUsageDescription: reasons.calendar,
      NSContactsUsageDescription: reasons.contacts,
      NSLocationWhenInUseUsageDescription: reasons.location,
    },
  };
}

// The server hosts the link association files, and the platforms verify them over https only.
const linkHost = process.env.EXPO_PUBLIC_API_URL?.match(/^https:\/\/([^/:]+)/)?.[1];
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Reva',
  slug: 'reva',
  scheme: 'reva',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/app.png',
  locales: { en: buildLocale('Reva', ENGLISH_REASONS), he: buildLocale('רבע', HEBREW_REASONS) },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: false,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    [
      'expo-calendar',
      {
        calendarPermission: ENGLISH_REASONS.calendar,
        remindersPermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: ENGLISH_REASONS.contacts }],
    // No `supportsRTL`: it resets the direction to the device's at every launch.
    ['expo-localization', { supportedLocales: ['en', 'he'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_REASONS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default config;
