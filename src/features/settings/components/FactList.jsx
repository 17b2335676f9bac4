import { StyleSheet } from 'react-native';

import { Card, FirstLineIcon, Row, Section, Text } from '../../../components';

/** A labelled card of short statements, each with the same leading icon. */
export function FactList({ label, icon, iconColor, facts }) {
  return (
    <Section label={label}>
      <Card>
        {facts.map(fact => (
          <Row key={fact} align="flex-start">
            <FirstLineIcon
              variant="label"
              icon={icon}
              size={18}
              color={iconColor}
            />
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
  text: { flex: 1 },
});
