const APPLICATION_ID = 'com.featherturn.app';
const BRAND_COLOR = '#0E4D38';

const prefixPermissions = (...names) => names.map((name) => `android.permission.${name}`);

module.exports = {
  name: 'Featherturn',
  slug: 'featherturn',
  scheme: 'featherturn',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: prefixPermissions(
      'health.WRITE_EXERCISE',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_HEART_RATE',
      'SCHEDULE_EXACT_ALARM',
    ),
    // Libraries declare these; the app only adds photos and never receives a push message.
    blockedPermissions: [
      ...prefixPermissions('READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED'),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withoutReleaseNetworkAccess',
    './plugins/withoutCloudBackup',
    ['./plugins/withAsyncStorageSize', { sizeMb: 1024 }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-media-library',
      {
        photosPermission: 'Featherturn only adds your session cards. It never reads your photos.',
        savePhotosPermission: 'Featherturn saves your session cards to your photo library.',
        granularPermissions: [],
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Featherturn shows your heart rate and calories on your watch during a session.',
        NSHealthUpdateUsageDescription:
          'Featherturn saves each session as a badminton workout, with calories and heart rate.',
      },
    ],
    'react-native-health-connect',
    '@react-native-community/datetimepicker',
    ['@bacons/apple-targets', { root: './watch/watchos' }],
  ],
};
