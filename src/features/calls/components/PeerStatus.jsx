import { useTranslation } from 'react-i18next';

import { useStoreState } from '../hooks/useStoreState';
import { PeerPortrait } from './PeerPortrait';

function getMessageKey({ call, isVideo, isAudioOnly }) {
  if (call.status === 'waiting') {
    return call.connectedAt ? 'peer.hasLeft' : 'peer.notJoined';
  }
  if (call.status !== 'connected') {
    return `peer.${call.status}`;
  }
  if (!isVideo) {
    return 'domain:consultationTypes.voice.longName';
  }
  if (isAudioOnly) {
    return 'peer.ownAudioOnly';
  }
  return call.peerMedia?.isAudioOnly ? 'peer.audioOnly' : 'peer.cameraOff';
}

/** Takes the place of the other participant's video, and says why there is none. */
export function PeerStatus({ consultation, session }) {
  const { t } = useTranslation('calls');
  const call = useStoreState(session);
  const { isAudioOnly } = useStoreState(session.localMedia);
  const { status } = call;

  return (
    <PeerPortrait
      consultation={consultation}
      title={status === 'connected' ? null : t(`status.${status}`)}
      message={t(
        getMessageKey({ call, isVideo: session.isVideo, isAudioOnly }),
      )}
      busy={status !== 'waiting'}
    />
  );
}
