import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';

const APPEARANCES = {
  microphone: { tone: 'danger', icon: MicOff },
  camera: { tone: 'warning', icon: VideoOff },
};

/** Explains why the device `name` has the `status` `denied` or `unavailable`. */
export function DeviceNotice({ name, status }) {
  const { t } = useTranslation('calls');
  const { webrtc } = usePlatform();
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => webrtc.openPermissionSettings(),
  };

  return (
    <Notice
      {...APPEARANCES[name]}
      title={t(`devices.${name}.${status}.title`)}
      action={status === 'denied' ? settingsAction : undefined}
    >
      {t(`devices.${name}.${status}.message`)}
    </Notice>
  );
}
