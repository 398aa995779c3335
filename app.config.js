const path = require('node:path');
const { ios: permissionTexts } = require('./src/i18n/native/en.json');
const { version } = require('./package.json');

const NIGHT = '#16181C';
const APP_ID = 'app.pitflag';

// Notifee's Android core ships in a local Maven folder, which Gradle needs as an absolute path.
const notifeeMaven = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

module.exports = {
  name: 'Pitflag',
  slug: 'pitflag',
  scheme: 'pitflag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './src/i18n/native/en.json', ja: './src/i18n/native/ja.json' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The share sheet's "Save Image" runs as this app.
      NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription,
      // Otherwise a restored iPhone would get the photo files but no records and no memos.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    // Android would otherwise upload the app's data to the cloud.
    allowBackup: false,
    // Predictive back would skip the editor's check before leaving.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: NIGHT,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-foreground.png', imageWidth: 240, backgroundColor: NIGHT },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeMaven] } }],
    './plugins/withStorageSize',
    './plugins/withNotificationIcon',
  ],
};
