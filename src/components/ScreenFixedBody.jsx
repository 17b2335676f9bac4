import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useBottomInsets } from './useBottomInsets';

/** The body of a `Screen` that does not scroll: it shrinks to the space above the keyboard. */
export function ScreenFixedBody({ footer, contentStyle, children }) {
  const { safeAreaInset } = useBottomInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaInset}
      style={styles.fill}
    >
      <View
        style={[
          styles.fill,
          !footer && { marginBottom: safeAreaInset },
          contentStyle,
        ]}
      >
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
