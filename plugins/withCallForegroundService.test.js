import { execFileSync } from 'node:child_process';

let manifest;
let infoPlist;

// Introspection runs the config plugins of `expo prebuild` without writing files.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

it.each([
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
])('requests the Android permission %s', name => {
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': `android.permission.${name}` },
  });
});

it('declares the foreground service with the type microphone', () => {
  expect(manifest.application[0].service).toContainEqual({
    $: expect.objectContaining({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'microphone',
    }),
  });
});

it('keeps audio running in the background on iOS', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
});
