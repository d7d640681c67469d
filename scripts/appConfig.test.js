import { execFileSync } from 'node:child_process';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(process.execPath, [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('the Android manifest asks only for the permissions that the app uses', () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(nativeConfig.android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
    'false',
  );
});

test('Android notifications have their own icon', () => {
  const metadata = nativeConfig.android.manifest.manifest.application[0]['meta-data'];
  expect(metadata.map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});

// expo-dev-launcher adds the local network key, and strips it from release builds.
test('iOS asks only for the permissions that the app uses', () => {
  const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(usageKeys.sort()).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
});

test('iOS has no entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});
