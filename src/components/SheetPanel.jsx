import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useStyles } from '../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useSheetAnimation } from './useSheetAnimation';

/** The content of a `Sheet`'s modal: the scrim and the sliding panel. */
export function SheetPanel({
  open,
  onRequestClose,
  onClosed,
  title,
  footer,
  scroll = true,
  fullHeight = false,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, scrimStyle, panelStyle } = useSheetAnimation({
    open,
    onDismiss: onRequestClose,
  });

  // Modal's onDismiss is iOS only, but on every platform it unmounts its children once it is dismissed.
  const handleUnmount = useEffectEvent(() => {
    if (!open) {
      onClosed?.();
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.container,
        !open && styles.closing,
        { paddingTop: insets.top + spacing.xxl },
      ]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      >
        <Pressable tabIndex={-1} onPress={onRequestClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onRequestClose}
        style={[
          styles.panel,
          fullHeight && styles.fill,
          { paddingBottom: insets.bottom + spacing.md },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text role="heading" variant="title" style={styles.fill}>
                {title}
              </Text>
              <IconButton
                variant="ghost"
                icon={X}
                label={t('close')}
                onPress={onRequestClose}
              />
            </Row>
          </View>
        </GestureDetector>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    closing: { pointerEvents: 'none' },
    fill: { flex: 1 },
    scrim: { backgroundColor: colors.scrim },
    panel: {
      flexShrink: 1,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
    header: {
      gap: spacing.sm,
      padding: spacing.sm,
      paddingLeft: spacing.gutter,
      paddingBottom: spacing.xs,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginRight: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.inputBorder,
      opacity: 0.5,
    },
    content: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.gutter,
    },
    footer: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  });
