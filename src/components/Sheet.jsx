import { useEffect, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { motion } from '../theme';
import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet. `onClose` asks the parent to set `visible` to false. `onClosed` runs after the modal is
 * dismissed: open another sheet or a native picker there, because iOS presents none while one is closing.
 */
export function Sheet({ visible, onClose, dismissible = true, ...panelProps }) {
  const [isPresented, setIsPresented] = useState(visible);

  if (visible && !isPresented) {
    setIsPresented(true);
  }

  useEffect(() => {
    if (visible || !isPresented) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setIsPresented(false),
      motion.sheetCloseMs,
    );
    return () => clearTimeout(timeoutId);
  }, [visible, isPresented]);

  function requestClose() {
    if (dismissible) {
      onClose();
    }
  }

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isPresented}
      onRequestClose={requestClose}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a Modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel
          open={visible}
          onRequestClose={requestClose}
          {...panelProps}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
