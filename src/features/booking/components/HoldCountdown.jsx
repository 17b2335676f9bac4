import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';

/** Counts down to `expiresAt` by the server's clock. */
export function HoldCountdown({ expiresAt }) {
  const { t } = useTranslation('booking');
  const { formatCountdown } = useFormatters();
  const countdown = formatCountdown(Date.parse(expiresAt) - useServerNow());

  return (
    <Badge
      accessible
      role="timer"
      tabular
      tone="warning"
      icon={Clock}
      label={t('hold.countdown', { countdown })}
    />
  );
}
