import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RefreshControl, Section } from '../../../components';
import { spacing } from '../../../theme';
import { SafetyNumberRow } from '../../encryption';
import { useCounterpart } from '../hooks/useCounterpart';
import { hasReachedStatus } from '../utils/consultationState';
import { BookingOptions } from './BookingOptions';
import { CompleteButton } from './CompleteButton';
import { ConsultationSummary } from './ConsultationSummary';
import { NextAction } from './NextAction';
import { PaymentCard } from './PaymentCard';
import { StatusCard } from './StatusCard';
import { StatusTimeline } from './StatusTimeline';

/** The Details tab: the status with its next action, the booking, the payment and the timeline. */
export function ConsultationDetails({
  consultation,
  onRefresh,
  onOpenMessages,
}) {
  const { t } = useTranslation('consultations');
  const { name } = useCounterpart(consultation);

  return (
    <ScrollView
      tabIndex={0}
      refreshControl={<RefreshControl onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      <StatusCard consultation={consultation}>
        <NextAction
          consultation={consultation}
          onOpenMessages={onOpenMessages}
        />
        <CompleteButton consultation={consultation} />
      </StatusCard>
      <ConsultationSummary consultation={consultation} />
      <BookingOptions consultation={consultation} />
      <Section label={t('detail.payment')}>
        <PaymentCard consultation={consultation} />
      </Section>
      <Section label={t('detail.timeline')}>
        <StatusTimeline consultation={consultation} />
      </Section>
      {hasReachedStatus(consultation, 'confirmed') && (
        <SafetyNumberRow consultation={consultation} peerName={name} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
});
