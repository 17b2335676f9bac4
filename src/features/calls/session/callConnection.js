import { CodedError, getErrorCode } from '../../../api/errors';
import { isCaptureActive } from './captureDevice';
import { createRemotePeer } from './remotePeer';
import { createSignalChannel } from './signalChannel';

export const CALL_HEARTBEAT_INTERVAL_MS = 10_000;
export const CONNECTION_TIMEOUT_MS = 45_000;

// After any other error, the next heartbeat repeats the frame.
const FATAL_ERROR_CODES = [
  'call_not_open',
  'call_replaced',
  'call_token_expired',
  'call_token_invalid',
  'not_found',
];

/**
 * Runs one `join` of a call: it finds the peer, keeps a transport to the peer's
 * latest join, and reports attendance to the server.
 *
 * @param {object} options
 * @param {import('../../../api/schema').components['schemas']['CallJoin']} options.join
 * @param {(state: { status: string, peerMedia: object | null, peerVideoStream: object | null }) => void} options.onChange
 * @param {(error: Error) => void} options.onError The join cannot go on; call `close`.
 * @param {() => void} options.onDecryptionError
 */
export function createCallConnection({
  socket,
  consultationId,
  join,
  keys,
  localMedia,
  createTransport,
  onChange,
  onError,
  onDecryptionError,
}) {
  let peer = null;
  let isConnected = false;
  let connectionTimer = null;
  let isClosed = false;

  const channel = createSignalChannel({
    socket,
    consultationId,
    joinId: join.id,
    keys,
    sendFrame,
    onPeerJoin: replacePeer,
    onPeerState: applyPeerState,
    onDecryptionError,
  });

  async function sendFrame(type, data) {
    try {
      await socket.request(type, {
        consultationId,
        token: join.token,
        ...data,
      });
    } catch (error) {
      if (!isClosed && FATAL_ERROR_CODES.includes(getErrorCode(error))) {
        onError(error);
      }
    }
  }

  function sendHeartbeat() {
    sendFrame('call.heartbeat', { isConnected });
    channel.publishState();
  }

  function publishLocalMedia() {
    const { isMuted, isAudioOnly, camera } = localMedia.getState();
    const isCameraOn = isCaptureActive(camera);
    channel.publishState({ media: { isMuted, isAudioOnly, isCameraOn } });
  }

  function removePeer() {
    peer?.close();
    peer = null;
    channel.publishState({ negotiation: null });
  }

  function replacePeer() {
    removePeer();
    try {
      peer = createRemotePeer({
        createTransport,
        localMedia,
        onNegotiation: negotiation => channel.publishState({ negotiation }),
        onChange: updateStatus,
        onError,
      });
    } catch (error) {
      onError(error);
      return;
    }
    updateStatus();
  }

  function applyPeerState(peerState) {
    if (peerState.hasLeft) {
      removePeer();
      updateStatus();
    } else {
      peer?.applyState(peerState);
    }
  }

  function getStatus(peerState) {
    if (peerState?.isConnected) {
      return 'connected';
    }
    if (!socket.isConnected()) {
      return 'reconnecting';
    }
    if (!peerState?.isPresent) {
      return 'waiting';
    }
    return peerState.hasConnected ? 'reconnecting' : 'connecting';
  }

  function updateConnectionTimer(status) {
    if (status === 'connected' || status === 'waiting') {
      clearTimeout(connectionTimer);
      connectionTimer = null;
      return;
    }
    connectionTimer ??= setTimeout(() => {
      const message = `No media within timeoutMs=${CONNECTION_TIMEOUT_MS}`;
      onError(new CodedError('call_connection_failed', message));
    }, CONNECTION_TIMEOUT_MS);
  }

  function updateStatus() {
    const peerState = peer?.getState();
    const status = getStatus(peerState);
    const wasConnected = isConnected;
    isConnected = status === 'connected';

    updateConnectionTimer(status);
    onChange({
      status,
      peerMedia: peerState?.media ?? null,
      peerVideoStream: peerState?.videoStream ?? null,
    });
    if (wasConnected && status === 'reconnecting') {
      // A network change breaks the socket too, without closing it.
      socket.reconnect();
    } else if (wasConnected !== isConnected) {
      sendHeartbeat();
    }
  }

  function handleOwnJoin(event) {
    if (
      event.consultationId === consultationId &&
      event.joinNumber > join.number
    ) {
      const message = `Replaced by joinNumber=${event.joinNumber}`;
      onError(new CodedError('call_replaced', message));
    }
  }

  const heartbeatTimer = setInterval(sendHeartbeat, CALL_HEARTBEAT_INTERVAL_MS);
  const unsubscribeFunctions = [
    localMedia.subscribe(publishLocalMedia),
    socket.subscribe('call.joined', handleOwnJoin),
    socket.subscribe('connected', sendHeartbeat),
    socket.subscribe('connected', updateStatus),
    socket.subscribe('disconnected', updateStatus),
  ];
  publishLocalMedia();
  sendHeartbeat();
  updateStatus();

  return {
    close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      clearTimeout(connectionTimer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      removePeer();
      channel.publishState({ hasLeft: true });
      channel.close();
      sendFrame('call.heartbeat', { isConnected: false });
    },
  };
}
