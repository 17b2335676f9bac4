import { useNavigation } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ErrorNotice, Row, Screen } from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { usePlatform } from '../../../hooks/usePlatform';
import { spacing } from '../../../theme';
import {
  useConfirmConsultation,
  useDeclineConsultation,
} from '../../consultations';
import { useHasPassed } from '../hooks/useHasPassed';
import { CallControl } from './CallControl';
import { FullScreenOverlay } from './FullScreenOverlay';
import { InstantRequestSummary } from './InstantRequestSummary';

/** Rings over the current screen until the lawyer answers or the deadline passes. */
export function IncomingCall({ consultation }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { callAudio } = usePlatform();
  const hasExpired = useHasPassed(consultation.confirmationDeadline);
  const declineMutation = useDeclineConsultation({
    meta: { showsOwnError: true },
  });
  const confirmMutation = useConfirmConsultation({
    meta: { showsOwnError: true },
    onSuccess: ({ id }) =>
      navigation.navigate('Call', { consultationId: id, autoJoin: true }),
  });
  const isAnswered = [confirmMutation, declineMutation].some(
    mutation => mutation.isPending || mutation.isSuccess,
  );
  const isRinging = !hasExpired && !isAnswered;

  useEffect(() => {
    if (!isRinging) {
      return undefined;
    }
    Keyboard.dismiss();
    return callAudio.startRingtone();
  }, [callAudio, isRinging]);

  if (hasExpired || confirmMutation.isSuccess || declineMutation.isSuccess) {
    return null;
  }
  return (
    <FullScreenOverlay label={t(`request.label.${consultation.type}`)}>
      <Screen
        hero
        footer={
          <Row align="flex-start" style={styles.actions}>
            <CallControl
              large
              icon={PhoneOff}
              label={t('request.decline')}
              variant="hangUp"
              loading={declineMutation.isPending}
              disabled={isAnswered}
              onPress={() => declineMutation.mutate(consultation)}
            />
            <CallControl
              large
              icon={CONSULTATION_TYPE_ICONS[consultation.type]}
              label={t('request.accept')}
              variant="accept"
              loading={confirmMutation.isPending}
              disabled={isAnswered}
              onPress={() => confirmMutation.mutate(consultation)}
            />
          </Row>
        }
      >
        <InstantRequestSummary
          consultation={consultation}
          countdownCaption={t('request.secondsToAnswer')}
        />
        <ErrorNotice error={confirmMutation.error ?? declineMutation.error} />
      </Screen>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.xxxl },
});
