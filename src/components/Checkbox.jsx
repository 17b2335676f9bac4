import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled checkbox. `trailing` is a separate control beside it, such as a link to a document. */
export function Checkbox({
  label,
  checked,
  onChange,
  error,
  trailing,
  ...touchableProps
}) {
  return (
    <View>
      <Row gap="sm">
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={checked}
          onPress={() => onChange(!checked)}
          style={styles.control}
          {...touchableProps}
        >
          <SelectionIndicator checked={checked} invalid={Boolean(error)} />
          <Text>{label}</Text>
        </Touchable>
        {trailing}
      </Row>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
