import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A validation message below a control. */
export function FieldError({ children }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={14} color="danger" style={styles.icon} />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xxs },
});
