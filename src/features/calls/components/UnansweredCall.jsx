import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, Screen, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../../consultations';
import { CallAlternatives } from './CallAlternatives';

/** Tells the client that their instant request is declined, expired or cancelled, and costs nothing. */
export function UnansweredCall({ consultation }) {
  const { t } = useTranslation('calls');
  const { formatAmount } = useFormatters();
  const { name } = useCounterpart(consultation);
  const { status, lawyerId, area, feeKurus, payment } = consultation;
  const paymentKey = payment?.status === 'voided' ? 'voided' : 'voiding';

  return (
    <Screen
      hero
      header={<ScreenHeader title={name} />}
      footer={<CallAlternatives lawyerId={lawyerId} area={area} />}
    >
      <EmptyState
        icon={PhoneMissed}
        title={t(`unanswered.${status}.title`)}
        message={t(`unanswered.${status}.message`)}
      />
      <Notice tone="success" title={t('unanswered.notCharged')}>
        {t(`unanswered.${paymentKey}`, { amount: formatAmount(feeKurus) })}
      </Notice>
    </Screen>
  );
}
