import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appLock } from './appLock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the security level %s to availability=%s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await appLock.isAvailable()).toBe(expected);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('maps the prompt result %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await appLock.authenticate('Unlock')).toBe(expected);
});

it('hides the app from the switcher with the call that the platform supports', async () => {
  await appLock.hideFromAppSwitcher();

  expect(
    Platform.select({
      ios: enableAppSwitcherProtectionAsync,
      android: preventScreenCaptureAsync,
    }),
  ).toHaveBeenCalled();
});
