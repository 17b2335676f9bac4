import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';

const COUNTDOWN_THRESHOLD_MINUTES = 10;

/** The time until `deadline` by the server's clock: hours, then minutes, then a countdown. */
export function DeadlineBadge({ deadline }) {
  const { t } = useTranslation('consultations');
  const { formatCountdown } = useFormatters();
  const now = useServerNow();

  function formatRemainingTime() {
    const minutes = differenceInMinutes(deadline, now);
    const hours = minutesToHours(minutes);
    if (hours > 0) {
      return t('deadline.hours', { hours });
    }
    if (minutes >= COUNTDOWN_THRESHOLD_MINUTES) {
      return t('deadline.minutes', { minutes });
    }
    return t('deadline.countdown', {
      countdown: formatCountdown(Date.parse(deadline) - now),
    });
  }

  return (
    <Badge tabular tone="warning" icon={Clock} label={formatRemainingTime()} />
  );
}
