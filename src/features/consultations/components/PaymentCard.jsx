import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { getPaymentState, RefundButton } from '../../payments';
import { useStoreConsultation } from '../hooks/useStoreConsultation';

/** States what happened to the fee, and lets the lawyer refund it. */
export function PaymentCard({ consultation }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { role } = useCurrentUser();
  const storeConsultation = useStoreConsultation();
  const state = getPaymentState(consultation.payment);
  const openSummary = () =>
    navigation.navigate('PaymentSummary', {
      paymentId: consultation.paymentId,
    });

  return (
    <Card>
      <ListRow
        compact
        icon={Wallet}
        iconTone="accent"
        title={formatAmount(consultation.feeKurus)}
        subtitle={t(`states.${state}.label`)}
        onPress={state === 'unpaid' ? undefined : openSummary}
      />
      <Text variant="caption" color="textMuted">
        {t(`states.${state}.message`, { context: role })}
      </Text>
      <RefundButton
        consultation={consultation}
        onRefunded={storeConsultation}
      />
    </Card>
  );
}
