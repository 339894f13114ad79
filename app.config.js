const { withInfoPlist } = require('expo/config-plugins');
const { PALETTE } = require('./constants/palette.mjs');
const { version } = require('./package.json');

const { light, dark } = PALETTE;
const applicationId = process.env.APPLICATION_ID || 'app.tablecall';
const buildNumber = process.env.BUILD_NUMBER || '1';

// The native template and the libraries' manifests add these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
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

// expo-task-manager always adds the mode `fetch`. The app's only task runs on a remote notification.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    withoutBackgroundFetch,
    ['expo-router', { sitemap: false }],
    'expo-localization',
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
