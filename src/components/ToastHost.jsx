import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';

import { spacing, ThemeProvider } from '../theme';
import { Toast } from './Toast';

function renderToast({ type, text1, text2, isVisible, onPress }) {
  return isVisible ? (
    <Toast tone={type} message={text1} description={text2} onPress={onPress} />
  ) : null;
}

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  warning: renderToast,
  danger: renderToast,
};

/** Displays the toasts of `showToast`. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider mode="dark">
      <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />
    </ThemeProvider>
  );
}
