import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const iosPermissions = Object.keys(config.ios.infoPlist)
  .filter((key) => /Usage/.test(key))
  .sort();

test('iOS asks only for the calendar, contacts and foreground location', () => {
  expect(iosPermissions).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test.each(iosPermissions)('%s has a reason in English and in Hebrew', (key) => {
  expect(config.locales.en.ios[key]).toBe(config.ios.infoPlist[key]);
  expect(config.locales.he.ios[key]).toMatch(/[א-ת]/);
});

test('Android asks only for what the app uses', () => {
  const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
  ]);
});
