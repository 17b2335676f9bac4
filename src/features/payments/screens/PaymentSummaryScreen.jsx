import { useTranslation } from 'react-i18next';

import { Button, QueryScreen, Screen, ScreenHeader } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { PaymentSummary } from '../components/PaymentSummary';
import { RefundAction } from '../components/RefundAction';
import { usePaymentQuery } from '../hooks/usePayments';

export function PaymentSummaryScreen({ route, navigation }) {
  const { t } = useTranslation('payments');
  const { role } = useCurrentUser();
  const query = usePaymentQuery(route.params.paymentId);

  return (
    <QueryScreen query={query} title={t('summary.title')}>
      {payment => (
        <Screen
          header={<ScreenHeader title={t('summary.title')} />}
          onRefresh={query.refetch}
          footer={
            <Button
              label={t('summary.openConsultation')}
              onPress={() =>
                navigation.navigate('ConsultationDetail', {
                  consultationId: payment.consultationId,
                })
              }
            />
          }
        >
          <PaymentSummary payment={payment} />
          <RefundAction
            consultationId={payment.consultationId}
            amountKurus={payment.amountKurus}
            isPermitted={role === 'lawyer' && payment.isRefundable}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
