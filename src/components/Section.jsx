import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Column';
import { SectionLabel } from './SectionLabel';

/** A labelled group of a screen's content. */
export function Section({ label, children }) {
  return (
    <Column style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
