import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createFieldStyles, Text } from '../../../components';
import {
  sizes,
  spacing,
  typography,
  useStyles,
  useTheme,
} from '../../../theme';

const MAX_HEIGHT = 140;

/** A text input that grows with its text. A hidden copy of the text sets the height. */
export function ComposerInput({ value, onChangeText, isInvalid }) {
  const { t } = useTranslation('messaging');
  const { colors, mode } = useTheme();
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      <Text aria-hidden variant="input" style={[styles.text, styles.hidden]}>
        {`${value} `}
      </Text>
      <TextInput
        multiline
        aria-label={t('composer.label')}
        aria-invalid={isInvalid}
        placeholder={t('composer.label')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={mode}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          StyleSheet.absoluteFill,
          typography.input,
          styles.text,
          styles.input,
        ]}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      flex: 1,
      minHeight: sizes.touchTarget,
      borderRadius: sizes.touchTarget / 2,
    },
    text: { paddingTop: 9, paddingBottom: 9, paddingHorizontal: spacing.lg },
    hidden: { maxHeight: MAX_HEIGHT, opacity: 0, overflow: 'hidden' },
    input: {
      color: colors.text,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
