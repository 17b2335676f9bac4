import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner, Touchable } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { callColors, radii, spacing, useStyles } from '../../../theme';
import { useStoreState } from '../hooks/useStoreState';
import { isCaptureActive } from '../session/captureDevice';

/** The user's own camera with its flip button. It shows `children` while the camera is off. */
export function SelfView({ localMedia, style, children }) {
  const { t } = useTranslation('calls');
  const styles = useStyles(createStyles);
  const { VideoView } = usePlatform().webrtc;
  const { camera, isFrontCamera } = useStoreState(localMedia);

  return (
    <View style={[styles.frame, style]}>
      {!isCaptureActive(camera) && children}
      {camera.status === 'opening' && <Spinner />}
      {camera.stream && (
        <>
          <VideoView
            stream={camera.stream}
            mirrored={isFrontCamera}
            overlay
            style={StyleSheet.absoluteFill}
          />
          <Touchable
            aria-label={t('controls.flipCamera')}
            onPress={localMedia.flipCamera}
            style={styles.flipButton}
          >
            <Icon icon={SwitchCamera} size={16} style={styles.flipIcon} />
          </Touchable>
        </>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    flipButton: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      padding: spacing.xs + spacing.xxs,
    },
    flipIcon: {
      padding: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: callColors.panel,
    },
  });
