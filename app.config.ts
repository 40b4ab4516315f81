import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.cuspid.study';

const config: ExpoConfig = {
  name: 'Cuspid',
  slug: 'cuspid',
  description: 'Dental technician exam study',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Cuspid' }, android: { app_name: 'Cuspid' } },
    ko: { ios: { CFBundleDisplayName: '커스피드' }, android: { app_name: '커스피드' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // A device backup includes the database, so it must include the preferences too.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Expo's template and expo-file-system request these; the app uses none of them.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#6C5CE7',
    },
  },
  plugins: [
    './plugins/withDebugInternetPermission',
    // An app that is built with Xcode 27 launches only with the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-screen-orientation', { initialOrientation: 'ALL' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: '#A8D8E6',
        dark: { backgroundColor: '#14172B' },
      },
    ],
  ],
};

export default config;
