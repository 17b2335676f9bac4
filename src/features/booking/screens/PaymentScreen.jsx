import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { hasReachedStatus, useConsultationQuery } from '../../consultations';
import { HoldEnded } from '../components/HoldEnded';
import { PaymentReview } from '../components/PaymentReview';

/** The fee screen of a scheduled or an instant consultation. It leaves once the payment is authorized. */
export function PaymentScreen({ route, navigation }) {
  const { consultationId } = route.params;
  const { t } = useTranslation('booking');
  const { haptics } = usePlatform();
  const query = useConsultationQuery(consultationId);
  const isPaid =
    query.data !== undefined &&
    hasReachedStatus(query.data, 'pending_confirmation');
  const isInstant = query.data?.mode === 'instant';

  // The authorization can arrive in the response, in a socket event or in a refetch.
  useFocusEffect(
    useCallback(() => {
      if (!isPaid) {
        return;
      }
      haptics.notifySuccess();
      if (isInstant) {
        navigation.replace('InstantCallWaiting', { consultationId });
      } else {
        const [tabsRoute] = navigation.getState().routes;
        navigation.reset({
          index: 1,
          routes: [
            tabsRoute,
            { name: 'BookingRequested', params: { consultationId } },
          ],
        });
      }
    }, [isPaid, isInstant, consultationId, haptics, navigation]),
  );

  if (isPaid) {
    return null;
  }
  return (
    <QueryScreen query={query} title={t('payment.title')}>
      {consultation =>
        consultation.status === 'payment_pending' ? (
          <PaymentReview
            consultation={consultation}
            onRefresh={query.refetch}
          />
        ) : (
          <HoldEnded consultation={consultation} />
        )
      }
    </QueryScreen>
  );
}
