// Checks what the config plugins write during `expo prebuild`.
import { execSync } from 'node:child_process';

import expoEnvironment from '../dev/scripts/expoEnvironment.json';
import englishTexts from '../src/i18n/native/en.json';
import turkishTexts from '../src/i18n/native/tr.json';

const output = execSync('npx expo config --type introspect --json', {
  env: {
    ...process.env,
    ...expoEnvironment,
    EXPO_PUBLIC_API_URL: 'https://terazi.test',
  },
  stdio: 'pipe',
});
const { android, ios } = JSON.parse(output)._internal.modResults;

describe('iOS', () => {
  const usageDescriptions = Object.fromEntries(
    Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    ),
  );

  it("explains every permission in the app's own words", () => {
    expect(usageDescriptions).toEqual(englishTexts.ios);
  });

  it('explains every permission in Turkish', () => {
    expect(Object.keys(turkishTexts.ios).sort()).toEqual(
      Object.keys(usageDescriptions).sort(),
    );
  });

  it('keeps the audio of a call running in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('refuses cleartext connections to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
      false,
    );
  });

  it("associates passkeys with the server's domain", () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:terazi.test'],
    });
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('declares only the permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it("excludes the app's data from backups", () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('declares a foreground service for the microphone', () => {
    const serviceTypes = application.service.map(
      ({ $ }) => $['android:foregroundServiceType'],
    );

    expect(serviceTypes).toEqual(['microphone']);
  });
});
