import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { FirstLineIcon } from './FirstLineIcon';
import { Row } from './Row';
import { Text } from './Text';

/** A validation message below a control. */
export function FieldError({ children }) {
  return (
    <Row gap="xs" align="flex-start">
      <FirstLineIcon
        variant="caption"
        icon={CircleAlert}
        size={14}
        color="danger"
      />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {children}
      </Text>
    </Row>
  );
}
