import { AccessibilityInfo } from 'react-native';
import ToastMessage from 'react-native-toast-message';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

/**
 * Shows the translated `message` at the top of the screen, and announces it to screen readers.
 *
 * @param {string} message
 * @param {{ tone?: 'success' | 'info' | 'warning' | 'danger', description?: string, onPress?: () => void }} [options]
 */
export function showToast(
  message,
  { tone = 'success', description, onPress } = {},
) {
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: tone,
    text1: message,
    text2: description,
    visibilityTime:
      tone === 'danger' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    onPress: () => {
      ToastMessage.hide();
      onPress?.();
    },
  });
}
