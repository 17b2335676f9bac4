import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { RefreshControl } from './RefreshControl';
import { useBottomInsets } from './useBottomInsets';

/** Room below the caret for the rest of a field and its error message. */
const CARET_MARGIN = 48;

/** The body of a scrolling `Screen`: it scrolls the focused field clear of the keyboard and the footer. */
export function ScreenScrollBody({
  footer,
  contentStyle,
  onRefresh,
  scrollRef,
  children,
}) {
  const { safeAreaInset, tabBarHeight } = useBottomInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={
          CARET_MARGIN + (footer ? footerHeight - safeAreaInset : 0)
        }
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl onRefresh={onRefresh} />}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: safeAreaInset },
        ]}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: safeAreaInset + tabBarHeight }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
