import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  radii,
  sizes,
  spacing,
  typography,
  useStyles,
  useTheme,
} from '../theme';
import { Field } from './Field';
import { createFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/**
 * A labelled text input. `secureTextEntry` adds a reveal button, `suffix` is a unit after the value, and
 * `footer` is a row inside the outline. Other props, including `ref`, go to the `TextInput`.
 */
export function TextField({
  label,
  hideLabel = false,
  icon,
  suffix,
  footer,
  error,
  hint,
  secureTextEntry = false,
  multiline = false,
  editable = true,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation('common');
  const { colors, mode } = useTheme();
  const fieldStyles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          fieldStyles.box,
          multiline && styles.multilineBox,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          !editable && fieldStyles.readOnly,
        ]}
      >
        <Row gap="none">
          {icon && (
            <Icon icon={icon} size={18} color="textMuted" style={styles.icon} />
          )}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error || hint}
            secureTextEntry={secureTextEntry && !isRevealed}
            multiline={multiline}
            editable={editable}
            keyboardAppearance={mode}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              styles.input,
              multiline && styles.multilineInput,
              { color: colors.text },
              inputStyle,
            ]}
            {...(secureTextEntry && {
              autoCapitalize: 'none',
              autoCorrect: false,
            })}
            {...inputProps}
          />
          {suffix ? (
            <Text color="textMuted" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
          {secureTextEntry && (
            <IconButton
              variant="ghost"
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? t('hideCharacters') : t('showCharacters')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </Row>
        {footer && (
          <Row wrap gap="sm" justify="space-between" style={styles.footer}>
            {footer}
          </Row>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multilineBox: { borderRadius: radii.card },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { marginRight: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
