const { PALETTE } = require('./constants/palette.mjs');
const { version } = require('./package.json');

const { light, dark } = PALETTE;
const applicationId = process.env.APPLICATION_ID || 'app.tablecall';
const buildNumber = process.env.BUILD_NUMBER || '1';

// The native template and the libraries' manifests add these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// expo-notifications includes ShortcutBadger, which declares these. The app sets no badge count.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const COLLECTED_DATA_TYPES = [
  'DeviceID',
  'EmailAddress',
  'Name',
  'OtherUserContactInfo',
  'OtherUserContent',
  'ProductInteraction',
  'UserID',
];

module.exports = {
  name: 'Tablecall',
  slug: 'tablecall',
  scheme: 'tablecall',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  primaryColor: light.primary,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would copy the session, the device token and the outbox to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
  },
  plugins: [
    './plugins/withoutBackgroundFetch',
    './plugins/withoutAndroidDeviceTransfer',
    ['./plugins/withAndroidAccentColor', { light: light.primary, dark: dark.primary }],
    ['expo-router', { sitemap: false }],
    // The text is English, so a right-to-left phone must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: light.brand,
        dark: { image: './assets/icons/splash.png', backgroundColor: dark.brand },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: light.primary,
        defaultChannel: 'my-games',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Tablecall uses the camera to scan invitation and table codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};
