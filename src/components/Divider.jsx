import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';

/** A one-point line between rows or, when `vertical`, between columns. */
export function Divider({ vertical = false }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[styles.line, vertical ? styles.vertical : styles.horizontal]}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    line: { alignSelf: 'stretch', backgroundColor: colors.border },
    horizontal: { height: 1 },
    vertical: { width: 1 },
  });
