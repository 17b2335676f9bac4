import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';
import { Icon } from './Icon';

/** The square of a checkbox or, when `round`, the circle of a radio button. */
export function SelectionIndicator({
  checked,
  round = false,
  invalid = false,
}) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        invalid && styles.invalid,
        checked && styles.checked,
      ]}
    >
      {checked && (
        <Icon icon={Check} size={16} strokeWidth={2.4} color="onPrimary" />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.inputBorder,
      borderRadius: radii.checkbox,
      backgroundColor: colors.surface,
    },
    round: { borderRadius: radii.pill },
    invalid: { borderColor: colors.danger },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
