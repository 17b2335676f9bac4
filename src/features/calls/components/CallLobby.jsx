import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, Notice, Row, Screen, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { PeerKeyNotice } from '../../encryption';
import { useCounterpart } from '../../consultations';
import { useStoreState } from '../hooks/useStoreState';
import { hasCaptureFailed } from '../session/captureDevice';
import { CallHeader } from './CallHeader';
import { DeviceControls } from './DeviceControls';
import { DeviceNotice } from './DeviceNotice';
import { PeerPortrait } from './PeerPortrait';
import { SelfView } from './SelfView';

function getJoinLabelKey({ microphone, camera }) {
  if (hasCaptureFailed(microphone)) {
    return 'common:retry';
  }
  return hasCaptureFailed(camera) ? 'lobby.joinAudioOnly' : 'lobby.join';
}

/** Asks for the devices and previews the camera before the user joins. */
export function CallLobby({
  consultation,
  session,
  hasOtherCall,
  isPeerKeyTrusted,
  onJoin,
}) {
  const { t } = useTranslation('calls');
  const isOnline = useIsOnline();
  const { name } = useCounterpart(consultation);
  const { microphone, camera } = useStoreState(session.localMedia);

  useEffect(() => {
    // Opening the camera again would take it away from the other call.
    if (!hasOtherCall) {
      session.openDevices();
    }
    return session.closePreview;
  }, [session, hasOtherCall]);

  return (
    <Screen
      hero
      offlineBanner={false}
      header={<CallHeader consultation={consultation} />}
      footer={
        <>
          <Row gap="xs" justify="center">
            <Icon icon={Lock} size={14} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t('call.privacy')}
            </Text>
          </Row>
          <Button
            label={t(getJoinLabelKey({ microphone, camera }))}
            disabled={!isOnline || !isPeerKeyTrusted}
            onPress={onJoin}
          />
        </>
      }
    >
      <PeerKeyNotice consultation={consultation} peerName={name} />
      {!isOnline && <Notice tone="warning">{t('lobby.offline')}</Notice>}
      {hasOtherCall && <Notice tone="warning">{t('lobby.otherCall')}</Notice>}
      {hasCaptureFailed(microphone) && (
        <DeviceNotice name="microphone" status={microphone.status} />
      )}
      {hasCaptureFailed(camera) && (
        <DeviceNotice name="camera" status={camera.status} />
      )}
      {session.isVideo ? (
        <SelfView localMedia={session.localMedia} style={styles.preview}>
          <Icon icon={VideoOff} size={32} color="accentText" />
          <Text color="textMuted">{t('lobby.cameraOff')}</Text>
        </SelfView>
      ) : (
        <PeerPortrait consultation={consultation} title={t('lobby.ready')} />
      )}
      <Row align="flex-start" style={styles.controls}>
        <DeviceControls session={session} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 180 },
  controls: { alignSelf: 'center', width: 176 },
});
