import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

let android;
let ios;

// Introspection runs the config plugins in memory, and needs no phone SDK.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  ({ android, ios } = JSON.parse(stdout)._internal.modResults);
});

test('the Android manifest requests only the permissions that the app uses', () => {
  const requestedNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(requestedNames.toSorted()).toEqual([
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android neither backs up the session nor transfers it to a new phone', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('iOS asks for the camera, and for the local network that only a debug build keeps', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.toSorted()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
});

test('iOS runs the app in the background only for a push', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['remote-notification']);
});
