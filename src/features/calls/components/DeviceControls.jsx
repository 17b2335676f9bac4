import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '../hooks/useStoreState';
import { hasCaptureFailed, isCaptureActive } from '../session/captureDevice';
import { CallControl } from './CallControl';

/** The microphone switch and, in a video call, the camera switch. */
export function DeviceControls({ session }) {
  const { t } = useTranslation('calls');
  const { localMedia } = session;
  const { isMuted, microphone, camera } = useStoreState(localMedia);
  const isCameraOn = isCaptureActive(camera);
  const isDisabled = hasCaptureFailed(microphone);

  return (
    <>
      <CallControl
        icon={isMuted ? MicOff : Mic}
        label={t('controls.mute')}
        variant={isMuted ? 'active' : 'neutral'}
        checked={isMuted}
        disabled={isDisabled}
        onPress={() => localMedia.setMuted(!isMuted)}
      />
      {session.isVideo && (
        <CallControl
          icon={isCameraOn ? Video : VideoOff}
          label={t('controls.camera')}
          variant={isCameraOn ? 'neutral' : 'active'}
          checked={isCameraOn}
          disabled={isDisabled}
          onPress={() => localMedia.setCameraEnabled(!isCameraOn)}
        />
      )}
    </>
  );
}
