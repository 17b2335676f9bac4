import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, typography, useStyles, useTheme } from '../theme';
import { Field } from './Field';
import { createFieldStyles } from './fieldStyles';

/** The platform's picker: a wheel on iOS, a dropdown on Android. Each option is `{ value, label }`. */
export function WheelPicker({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  style,
}) {
  const { colors } = useTheme();
  const fieldStyles = useStyles(createFieldStyles);
  const styles = useStyles(createStyles);

  return (
    <Field label={hideLabel ? null : label} style={style}>
      <View style={fieldStyles.box}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index].value)}
          dropdownIconColor={colors.textMuted}
          style={[styles.item, styles.picker]}
          itemStyle={styles.item}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={option.value}
              style={styles.item}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    picker: {
      minHeight: sizes.field,
      marginHorizontal: spacing.sm,
      borderWidth: 0,
    },
    item: {
      ...typography.input,
      color: colors.text,
      backgroundColor: colors.surface,
    },
  });
