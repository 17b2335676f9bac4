import { getErrorCode } from '../../../api/errors';
import { getServerNow } from '../../../api/serverClock';
import { generateUuid } from '../../../crypto/random';
import { i18n } from '../../../i18n';
import { createStore } from '../../../utils/createStore';
import { createCallJoin } from '../api/callsApi';
import { createCallConnection } from './callConnection';
import { createLocalMedia } from './localMedia';

const ONGOING_STATUSES = ['connecting', 'waiting', 'connected', 'reconnecting'];
const END_REASONS_BY_ERROR_CODE = {
  call_not_open: 'closed',
  call_replaced: 'replaced',
  call_token_expired: 'closed',
};

export function isCallOngoing({ status }) {
  return ONGOING_STATUSES.includes(status);
}

/**
 * The call of one consultation on this device. It lives outside React, so it
 * goes on while other screens are open.
 *
 * `status` is `lobby`, one of `ONGOING_STATUSES`, or `ended` with the
 * `endReason` `hungUp`, `replaced`, `closed` or `failed`.
 *
 * @param {object} options
 * @param {Function} options.Transport A class that implements `CallTransport`.
 * @param {() => void} options.onConsultationStale The consultation needs a refetch.
 */
export function createCallSession({
  consultation,
  userId,
  platform: { webrtc, callAudio },
  socket,
  Transport,
  onConsultationStale,
}) {
  const isVideo = consultation.type === 'video';
  const localMedia = createLocalMedia({ webrtc, isVideo });
  const { getState, setState, subscribe } = createStore({
    status: 'lobby',
    endReason: null,
    connectedAt: null,
    isSpeakerOn: isVideo,
    peerMedia: null,
    peerVideoStream: null,
  });
  let joinController = null;
  let connection = null;

  async function openDevices() {
    await localMedia.open();
    if (localMedia.getState().microphone.status === 'on') {
      await callAudio.requestHeadsetPermission();
    }
  }

  /** Releases the devices unless a call has taken them over. */
  function closePreview() {
    if (!isCallOngoing(getState())) {
      localMedia.close();
    }
  }

  /** Releases everything that the call holds, whatever its status. */
  function leaveCall(status, endReason = null) {
    joinController?.abort();
    if (connection) {
      connection.close();
      connection = null;
      callAudio.stopSession();
    }
    localMedia.close();
    setState({ status, endReason, peerMedia: null, peerVideoStream: null });
  }

  function handleError(error) {
    leaveCall(
      'ended',
      END_REASONS_BY_ERROR_CODE[getErrorCode(error)] ?? 'failed',
    );
    onConsultationStale();
  }

  function handleConnectionChange(changes) {
    const isFirstConnection =
      changes.status === 'connected' && getState().connectedAt === null;
    setState(
      isFirstConnection ? { ...changes, connectedAt: getServerNow() } : changes,
    );
  }

  async function startConnection(keys, signal) {
    const join = await createCallJoin(consultation.id, { id: generateUuid() });
    if (signal.aborted) {
      return;
    }
    connection = createCallConnection({
      socket,
      consultationId: consultation.id,
      join,
      keys,
      localMedia,
      createTransport: callbacks =>
        new Transport({
          ...callbacks,
          webrtc,
          isVideo,
          iceServers: join.iceServers,
          isOfferer: userId === consultation.clientId,
        }),
      onChange: handleConnectionChange,
      onError: handleError,
      // The usual cause is that a participant has replaced their key.
      onDecryptionError: onConsultationStale,
    });
  }

  async function startCall(keys, signal) {
    await startConnection(keys, signal);
    if (signal.aborted) {
      return;
    }
    await callAudio.startSession({
      isVideo,
      notification: {
        title: i18n.t('calls:notification.title'),
        body: i18n.t('calls:notification.body'),
      },
    });
  }

  /** @param {{ keyring: object, peerKey: object }} keys */
  async function joinCall(keys) {
    if (isCallOngoing(getState())) {
      return;
    }
    joinController = new AbortController();
    const { signal } = joinController;
    setState({ status: 'connecting', endReason: null, isSpeakerOn: isVideo });

    try {
      await localMedia.openMicrophone();
      if (signal.aborted) {
        return;
      }
      if (localMedia.getState().microphone.status !== 'on') {
        leaveCall('lobby');
        return;
      }
      await callAudio.requestHeadsetPermission();
      if (signal.aborted) {
        return;
      }
      // The camera is slow to open, and its track can be attached at any time.
      await Promise.all([startCall(keys, signal), localMedia.open()]);
    } catch (error) {
      if (!signal.aborted) {
        handleError(error);
      }
    }
  }

  function setSpeakerOn(isSpeakerOn) {
    // The default route of a voice call is a headset, or else the earpiece.
    const privateRoute = isVideo ? 'earpiece' : 'default';
    callAudio.setRoute(isSpeakerOn ? 'speaker' : privateRoute);
    setState({ isSpeakerOn });
  }

  return {
    consultationId: consultation.id,
    isVideo,
    localMedia,
    getState,
    subscribe,
    openDevices,
    closePreview,
    joinCall,
    setSpeakerOn,
    hangUp: () => leaveCall('ended', 'hungUp'),
    closeCall: () => leaveCall('ended', 'closed'),
    returnToLobby: () => leaveCall('lobby'),
  };
}
