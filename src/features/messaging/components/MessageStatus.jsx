import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

const STORED_STATUS_ICONS = { sent: Check, delivered: CheckCheck };
const UNSENT_STATUS_ICONS = {
  sending: Clock,
  paused: CirclePause,
  failed: CircleAlert,
};

/** The last line of a bubble. `status` is null for a received message, which shows only its time. */
export function MessageStatus({ status, time, color }) {
  const { t } = useTranslation('messaging');
  const { formatTime } = useFormatters();
  const storedIcon = STORED_STATUS_ICONS[status];
  const unsentIcon = UNSENT_STATUS_ICONS[status];

  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="micro" weight="regular" color={color} tabular>
        {unsentIcon ? t(`status.${status}`) : formatTime(time)}
      </Text>
      {unsentIcon && <Icon icon={unsentIcon} size={12} color={color} />}
      {storedIcon && (
        <View accessible role="img" aria-label={t(`status.${status}`)}>
          <Icon icon={storedIcon} size={14} color={color} />
        </View>
      )}
    </Row>
  );
}
