import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import english from './config/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'ru.porukam.app';
const BRAND_COLOR = '#15206E';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** Runs only when the Android project is generated, so `expo export` and iOS need no key. */
const withRequiredMapsKey: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    if (!googleMapsApiKey) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set. Without it the Android app crashes when it shows a map; see docs/phone-app.md.',
      );
    }
    return manifestConfig;
  });

/** expo-notifications and expo-task-manager always add these; the app uses neither. */
const withoutPushAndBackgroundFetch: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutPush, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location'];
    return plistConfig;
  });
};

const config: ExpoConfig = {
  name: 'Porukam',
  slug: 'porukam',
  version,
  scheme: 'porukam',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './config/en.json', ru: './config/ru.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would restore one user's cached orders on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default withRequiredMapsKey(withoutPushAndBackgroundFetch(config));
