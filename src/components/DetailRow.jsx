import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Column';
import { Text } from './Text';

/** A label and its value, with an optional `note` under the value. A long value moves to its own line. */
export function DetailRow({ label, value, note, selectable = false }) {
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Column gap="none" style={styles.value}>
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
