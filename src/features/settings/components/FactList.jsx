import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Section, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A labelled card of short statements, each with the same leading icon. */
export function FactList({ label, icon, iconColor, facts }) {
  return (
    <Section label={label}>
      <Card>
        {facts.map(fact => (
          <Row key={fact} align="flex-start">
            <Icon icon={icon} size={18} color={iconColor} style={styles.icon} />
            <Text variant="label" weight="regular" style={styles.text}>
              {fact}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xxs },
  text: { flex: 1 },
});
