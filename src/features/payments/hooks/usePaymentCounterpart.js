import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns the display name of the other party to `payment`. */
export function usePaymentCounterpart({ clientName, lawyerName }) {
  const { t } = useTranslation('consultations');
  const { formatLawyerName } = useFormatters();
  const { role } = useCurrentUser();
  const name =
    role === 'lawyer' ? clientName : lawyerName && formatLawyerName(lawyerName);

  return name ?? t('deletedAccount');
}
