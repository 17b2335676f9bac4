import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing } from '../../../theme';

const COLUMN_COUNT = 4;

/** A radio group of start times, with fewer columns at a larger font scale. */
export function SlotGrid({ label, starts, selectedStart, onSelect }) {
  const { formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    COLUMN_COUNT,
    Math.round(COLUMN_COUNT / fontScale),
  );

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {starts.map(start => (
        <View
          key={start}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <Chip
            role="radio"
            label={formatTime(start)}
            selected={start === selectedStart}
            onPress={() => onSelect(start)}
            style={styles.slot}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: { paddingHorizontal: 0, borderRadius: radii.field },
});
