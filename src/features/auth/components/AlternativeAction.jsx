import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '../../../components';

/** A question and a link at the end of a form, such as "New to Terazi? Create account". */
export function AlternativeAction({ question, label, onPress }) {
  return (
    <Row wrap gap="sm" justify="center" style={styles.row}>
      <Text variant="label" weight="regular" color="textMuted">
        {question}
      </Text>
      <Button variant="link" size="small" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto' },
});
