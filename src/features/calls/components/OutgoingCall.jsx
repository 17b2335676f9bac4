import { usePreventRemove } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet, Row, Screen, Text, useSheet } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { spacing } from '../../../theme';
import { useCancelConsultation } from '../../consultations';
import { useHasPassed } from '../hooks/useHasPassed';
import { CallControl } from './CallControl';
import { InstantRequestSummary } from './InstantRequestSummary';

/** The client's side of an instant request that is ringing. */
export function OutgoingCall({ consultation }) {
  const { t } = useTranslation('calls');
  const { callAudio } = usePlatform();
  const cancelSheet = useSheet();
  const cancelMutation = useCancelConsultation();
  const isRinging = !useHasPassed(consultation.confirmationDeadline);

  // Leaving silently would let the lawyer accept a call that nobody is in.
  usePreventRemove(isRinging, cancelSheet.open);

  useEffect(
    () => (isRinging ? callAudio.startRingback() : undefined),
    [callAudio, isRinging],
  );

  function cancelRequest() {
    cancelSheet.close();
    cancelMutation.mutate(consultation);
  }

  return (
    <Screen
      hero
      footer={
        <Row style={styles.actions}>
          <CallControl
            large
            icon={PhoneOff}
            label={t('request.cancel')}
            variant="hangUp"
            loading={cancelMutation.isPending}
            disabled={cancelMutation.isPending}
            onPress={cancelRequest}
          />
        </Row>
      }
    >
      <InstantRequestSummary
        consultation={consultation}
        countdownCaption={t('request.secondsLeft')}
      >
        <Text color="textMuted" align="center">
          {t('request.ringing')}
        </Text>
      </InstantRequestSummary>
      <ConfirmSheet
        {...cancelSheet.props}
        destructive
        title={t('request.cancelSheet.title')}
        message={t('request.cancelSheet.message')}
        confirmLabel={t('request.cancelSheet.confirm')}
        cancelLabel={t('request.cancelSheet.keepWaiting')}
        onConfirm={cancelRequest}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.xxxl },
});
