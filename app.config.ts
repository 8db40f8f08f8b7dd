import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'il.reva.app';

const config: ExpoConfig = {
  name: 'Reva',
  slug: 'reva',
  scheme: 'reva',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: false, usesAppleSignIn: true },
  android: { package: BUNDLE_ID },
  plugins: ['expo-router'],
};

export default config;
