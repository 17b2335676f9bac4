import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../../components';

const OUTCOME_TONES = {
  declined: 'danger',
  pending: 'warning',
  action_required: 'info',
};

/** Explains why the last attempt left the consultation unpaid: a failed request, or the gateway's answer. */
export function PaymentOutcomeNotice({ payment, error }) {
  const { t } = useTranslation('booking');
  const tone = OUTCOME_TONES[payment?.status];

  if (error || !tone) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice tone={tone} title={t(`outcomes.${payment.status}.title`)}>
      {t(`outcomes.${payment.status}.message`)}
    </Notice>
  );
}
