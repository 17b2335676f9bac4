import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FooterNote,
  FormTextField,
  Screen,
  ScreenHeader,
  Text,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  ConsultationSummary,
  useCancelConsultation,
} from '../../consultations';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { BookingTerms } from './BookingTerms';
import { FeeCard } from './FeeCard';
import { HoldCountdown } from './HoldCountdown';
import { PaymentActionSheet } from './PaymentActionSheet';
import { PaymentOutcomeNotice } from './PaymentOutcomeNotice';

/** The fee screen of an unpaid hold. */
export function PaymentReview({ consultation, onRefresh }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const isOnline = useIsOnline();
  const actionSheet = useSheet();
  const form = usePaymentForm(consultation, {
    onActionRequired: actionSheet.open,
  });
  const releaseMutation = useCancelConsultation({
    onSuccess: () => navigation.goBack(),
  });
  const { feeKurus, freeCancellationUntil, holdExpiresAt, mode, payment } =
    consultation;
  // The full terms can be scrolled out of view while Pay is visible.
  const hasCancellationFee =
    mode === 'scheduled' && Boolean(freeCancellationUntil);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('payment.title')}
          trailing={<HoldCountdown expiresAt={holdExpiresAt} />}
        />
      }
      footer={
        <>
          {!form.isSubmitting && (
            <PaymentOutcomeNotice payment={payment} error={form.error} />
          )}
          {!isOnline && <FooterNote>{t('offline')}</FooterNote>}
          {isOnline && hasCancellationFee && (
            <FooterNote>{t('payment.cancellationFee')}</FooterNote>
          )}
          <Button
            icon={Lock}
            label={t('payment.pay', { amount: formatAmount(feeKurus) })}
            disabled={!isOnline || releaseMutation.isPending}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <ConsultationSummary consultation={consultation} />
      {form.requiresFullName && (
        <FormTextField
          control={form.control}
          name="fullName"
          label={t('fullName.label')}
          hint={t('fullName.hint')}
          icon={User}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <FeeCard feeKurus={feeKurus} />
      <BookingTerms consultation={consultation} />
      <Text variant="caption" color="textMuted">
        {t('payment.platformNote')}
      </Text>
      <Button
        variant="dangerGhost"
        label={t('hold.release')}
        disabled={!isOnline || form.isSubmitting}
        loading={releaseMutation.isPending}
        onPress={() => releaseMutation.mutate(consultation)}
      />
      {/* The refetch after each page load finds the outcome even when its socket event is lost. */}
      <PaymentActionSheet
        actionUrl={payment?.actionUrl}
        onPageLoad={onRefresh}
        {...actionSheet.props}
      />
    </Screen>
  );
}
