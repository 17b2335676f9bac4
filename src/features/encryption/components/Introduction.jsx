import { StyleSheet } from 'react-native';

import {
  Column,
  Headline,
  Logo,
  SectionLabel,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';

/** The top of a screen. With `icon`, it starts with an emblem and replaces the header. */
export function Introduction({ icon, label, headline, message }) {
  return (
    <Column gap="sm" style={styles.introduction}>
      {icon && (
        <Column style={styles.emblem}>
          <Logo size={64} icon={icon} />
          <SectionLabel>{label}</SectionLabel>
        </Column>
      )}
      <Headline>{headline}</Headline>
      {message && <Text color="textMuted">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  emblem: { marginTop: spacing.lg },
});
