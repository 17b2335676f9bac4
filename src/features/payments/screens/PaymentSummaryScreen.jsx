import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailCardSkeleton,
  QueryScreen,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { radii } from '../../../theme';
import { PaymentSummary } from '../components/PaymentSummary';
import { RefundAction } from '../components/RefundAction';
import { usePaymentQuery } from '../hooks/usePayments';

export function PaymentSummaryScreen({ route, navigation }) {
  const { t } = useTranslation('payments');
  const { role } = useCurrentUser();
  const query = usePaymentQuery(route.params.paymentId);

  return (
    <QueryScreen
      query={query}
      title={t('summary.title')}
      skeleton={
        <>
          <Skeleton height={124} radius={radii.card} />
          <DetailCardSkeleton rowCount={6} />
        </>
      }
    >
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
