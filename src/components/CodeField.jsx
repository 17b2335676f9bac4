import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStyles } from '../theme';
import { Field } from './Field';
import { createFieldStyles } from './fieldStyles';
import { Row } from './Row';
import { Text } from './Text';

/**
 * A one-time code, one cell per digit. A single transparent input covers the cells, so autofill and
 * paste work. `onComplete` receives the code when its last digit is entered.
 */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  length = 6,
  error,
  hint,
  ...inputProps
}) {
  const fieldStyles = useStyles(createFieldStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, length);
    onChangeText(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                isFocused && index === activeIndex && fieldStyles.focused,
                Boolean(error) && fieldStyles.invalid,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          caretHidden
          selectionColor="transparent"
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
