import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useStyles } from '../theme';
import { Field } from './Field';
import { createFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows the text `value`, and opens a sheet or a picker through `onPress`. */
export function SelectField({ label, value, icon, error, ...touchableProps }) {
  const { t } = useTranslation('common');
  const fieldStyles = useStyles(createFieldStyles);

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(error) && fieldStyles.invalid,
        ]}
        {...touchableProps}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <Text
          variant="input"
          color={value ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {value || t('choose')}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
