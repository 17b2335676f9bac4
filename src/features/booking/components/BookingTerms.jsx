import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';

const CLOCK_INTERVAL_MS = 10_000;

function getCancellationTerm(freeCancellationUntil, now) {
  if (!freeCancellationUntil) {
    return 'alwaysFree';
  }
  return Date.parse(freeCancellationUntil) > now ? 'freeUntil' : 'noRefund';
}

function TermRow({ term, deadline, ...rowProps }) {
  const { t } = useTranslation('booking');
  const { formatZonedDateTime } = useFormatters();
  const values = { deadline: deadline && formatZonedDateTime(deadline) };

  return (
    <ListRow
      compact
      title={t(`terms.${term}.title`, values)}
      subtitle={t(`terms.${term}.message`, values)}
      {...rowProps}
    />
  );
}

/** What the client agrees to by paying: the confirmation deadline, the time of the charge and the cancellation rule. */
export function BookingTerms({
  consultation: { mode, expectedConfirmationDeadline, freeCancellationUntil },
}) {
  const { t } = useTranslation('booking');
  const now = useServerNow(CLOCK_INTERVAL_MS);

  return (
    <Section label={t('terms.label')}>
      <TermRow
        icon={Clock}
        term={mode}
        deadline={expectedConfirmationDeadline}
      />
      <TermRow icon={Wallet} term="charge" />
      {mode === 'scheduled' && (
        <TermRow
          icon={CalendarDays}
          iconTone={freeCancellationUntil ? 'warning' : 'neutral'}
          term={getCancellationTerm(freeCancellationUntil, now)}
          deadline={freeCancellationUntil}
        />
      )}
    </Section>
  );
}
