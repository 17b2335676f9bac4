import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers every screen and sheet. iOS presents no second `Modal` while a sheet is open. */
export function FullScreenOverlay({ label, children }) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent>
      {children}
    </Modal>
  );
}
