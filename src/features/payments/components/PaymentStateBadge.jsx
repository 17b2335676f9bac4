import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { getPaymentState, PAYMENT_STATE_STYLES } from '../utils/paymentStates';

export function PaymentStateBadge({ payment }) {
  const { t } = useTranslation('payments');
  const state = getPaymentState(payment);

  return (
    <Badge
      label={t(`states.${state}.label`)}
      {...PAYMENT_STATE_STYLES[state]}
    />
  );
}
