import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const SCREEN_CAPTURE_KEY = 'appSwitcher';

export const appLock = {
  /** Resolves with whether the phone has a passcode or biometrics. */
  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows the system prompt, and resolves with whether the owner was recognized. */
  authenticate: async promptMessage =>
    (await authenticateAsync({ promptMessage })).success,

  // On Android this sets FLAG_SECURE, which also blocks screenshots.
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(SCREEN_CAPTURE_KEY),

  showInAppSwitcher: () =>
    Platform.OS === 'ios'
      ? disableAppSwitcherProtectionAsync()
      : allowScreenCaptureAsync(SCREEN_CAPTURE_KEY),
};
