import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components';
import { callColors, radii, spacing } from '../../../theme';
import { useStoreState } from '../hooks/useStoreState';
import { CallControl } from './CallControl';
import { DeviceControls } from './DeviceControls';

export function CallControlPanel({ session }) {
  const { t } = useTranslation('calls');
  const { isSpeakerOn } = useStoreState(session);
  const { isAudioOnly } = useStoreState(session.localMedia);

  return (
    <Row gap="none" align="flex-start" style={styles.panel}>
      <DeviceControls session={session} />
      {session.isVideo && (
        <CallControl
          icon={Phone}
          label={t('controls.audioOnly')}
          variant={isAudioOnly ? 'active' : 'neutral'}
          checked={isAudioOnly}
          onPress={() => session.localMedia.setAudioOnly(!isAudioOnly)}
        />
      )}
      <CallControl
        icon={Volume2}
        label={t('controls.speaker')}
        variant={isSpeakerOn ? 'active' : 'neutral'}
        checked={isSpeakerOn}
        onPress={() => session.setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl
        icon={PhoneOff}
        label={t('controls.hangUp')}
        variant="hangUp"
        onPress={session.hangUp}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: callColors.panel,
  },
});
