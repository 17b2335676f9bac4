import { useNavigation } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  ErrorNotice,
  FullScreenOverlay,
  Row,
  Screen,
} from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useAppLockState } from '../../../hooks/useAppLockState';
import { usePlatform } from '../../../hooks/usePlatform';
import { spacing } from '../../../theme';
import {
  useConfirmConsultation,
  useDeclineConsultation,
} from '../../consultations';
import { useHasPassed } from '../hooks/useHasPassed';
import { CallControl } from './CallControl';
import { InstantRequestSummary } from './InstantRequestSummary';

/**
 * Rings over the current screen until the lawyer answers or the deadline passes. Over the lock screen
 * it names nobody, and cannot be answered.
 */
export function IncomingCall({ consultation }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { callAudio } = usePlatform();
  const { isLocked, requestUnlock } = useAppLockState();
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

  const answerControls = (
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
  );

  return (
    <FullScreenOverlay label={t(`request.label.${consultation.type}`)}>
      <Screen
        hero
        footer={
          isLocked ? (
            <Button
              icon={ScanFace}
              label={t('request.unlockToAnswer')}
              onPress={requestUnlock}
            />
          ) : (
            answerControls
          )
        }
      >
        <InstantRequestSummary
          consultation={consultation}
          countdownCaption={t('request.secondsToAnswer')}
          hidesDetails={isLocked}
        />
        <ErrorNotice error={confirmMutation.error ?? declineMutation.error} />
      </Screen>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.xxxl },
});
