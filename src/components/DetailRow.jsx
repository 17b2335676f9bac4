import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Column';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

/**
 * A label and its value, with an optional `note` under the value. A long value moves to its own line,
 * and with large text every value does.
 */
export function DetailRow({ label, value, note, selectable = false }) {
  const { isStacked } = useLayoutSize();

  return (
    <View accessible style={!isStacked && styles.row}>
      <Text color="textMuted">{label}</Text>
      <Column gap="none" style={!isStacked && styles.value}>
        <Text weight="medium" selectable={selectable}>
          {value}
        </Text>
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1, alignItems: 'flex-end' },
});
