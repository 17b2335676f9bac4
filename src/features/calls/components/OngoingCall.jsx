import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Badge,
  Column,
  HeroBackground,
  IconButton,
  Notice,
  Row,
  ScreenHeader,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { callColors, spacing } from '../../../theme';
import { useCounterpart } from '../../consultations';
import { useUnreadCount } from '../../messaging';
import { useEndNotice } from '../hooks/useEndNotice';
import { useOpenConsultation } from '../hooks/useOpenConsultation';
import { useStoreState } from '../hooks/useStoreState';
import { hasCaptureFailed, isCaptureActive } from '../session/captureDevice';
import { CallControlPanel } from './CallControlPanel';
import { DeviceNotice } from './DeviceNotice';
import { ElapsedTimeBadge } from './ElapsedTimeBadge';
import { PeerStatus } from './PeerStatus';
import { SelfView } from './SelfView';

// Keeps the header readable over bright video.
const SCRIM_COLORS = [callColors.panel, callColors.panel, 'transparent'];
const SCRIM_HEIGHT = 120;

export function OngoingCall({ consultation, session }) {
  const { t } = useTranslation('calls');
  const insets = useSafeAreaInsets();
  const { VideoView } = usePlatform().webrtc;
  const { name } = useCounterpart(consultation);
  const endNotice = useEndNotice(consultation);
  const unreadCount = useUnreadCount(consultation.id);
  const openConsultation = useOpenConsultation(consultation.id);
  const { status, connectedAt, peerMedia, peerVideoStream } =
    useStoreState(session);
  const { camera, isAudioOnly } = useStoreState(session.localMedia);
  // The lobby has explained a camera failure from before the call.
  const [initialCamera] = useState(camera);

  const isConnected = status === 'connected';
  const hasPeerVideo = Boolean(
    isConnected && !isAudioOnly && peerMedia?.isCameraOn && peerVideoStream,
  );

  return (
    <HeroBackground
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      {hasPeerVideo && (
        <>
          <VideoView stream={peerVideoStream} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={SCRIM_COLORS}
            style={[styles.scrim, { height: insets.top + SCRIM_HEIGHT }]}
          />
        </>
      )}
      <ScreenHeader
        title={name}
        subtitle={t('call.privacy')}
        backIcon={ChevronDown}
        backLabel={t('controls.minimize')}
        trailing={connectedAt && <ElapsedTimeBadge connectedAt={connectedAt} />}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {endNotice && (
          <Notice tone="warning" role="alert">
            {endNotice}
          </Notice>
        )}
        {hasCaptureFailed(camera) && camera !== initialCamera && (
          <DeviceNotice name="camera" status={camera.status} />
        )}
        {isConnected && peerMedia?.isMuted && (
          <Badge icon={MicOff} label={t('peer.muted')} style={styles.badge} />
        )}
        {!hasPeerVideo && (
          <PeerStatus consultation={consultation} session={session} />
        )}
      </ScrollView>
      <Column style={styles.footer}>
        <Row
          align="flex-end"
          justify="space-between"
          style={styles.floatingRow}
        >
          <IconButton
            icon={MessageCircle}
            label={t('controls.openConsultation')}
            badgeCount={unreadCount}
            onPress={openConsultation}
          />
          {isCaptureActive(camera) && (
            <SelfView localMedia={session.localMedia} style={styles.selfView} />
          )}
        </Row>
        <CallControlPanel session={session} />
      </Column>
    </HeroBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  badge: { alignSelf: 'center' },
  footer: { padding: spacing.md, paddingTop: spacing.xs },
  floatingRow: { paddingHorizontal: spacing.sm },
  selfView: { width: 104, height: 144 },
});
