// The peer sends a signal with each heartbeat; this allows for one that is lost.
export const PEER_TIMEOUT_MS = 25_000;

/**
 * One join of the other participant, and the transport that leads to it.
 *
 * @param {object} options
 * @param {(callbacks: object) => import('../transport/CallTransport').CallTransport} options.createTransport
 * @param {() => void} options.onChange Called when `getState()` has changed.
 */
export function createRemotePeer({
  createTransport,
  localMedia,
  onNegotiation,
  onChange,
  onError,
}) {
  let state = {
    isPresent: true,
    isConnected: false,
    hasConnected: false,
    media: null,
    videoStream: null,
  };
  let sentStreams = {};
  let presenceTimer;

  const transport = createTransport({
    onNegotiation,
    onError,
    onRemoteVideo: videoStream => setState({ videoStream }),
    onConnectionChange: isConnected =>
      setState({
        isConnected,
        hasConnected: state.hasConnected || isConnected,
      }),
  });

  function setState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  function restartPresenceTimer() {
    clearTimeout(presenceTimer);
    presenceTimer = setTimeout(
      () => setState({ isPresent: false }),
      PEER_TIMEOUT_MS,
    );
  }

  function updateSentStreams() {
    const { microphone, camera } = localMedia.getState();
    const audio = microphone.stream;
    const video = state.media?.isAudioOnly ? null : camera.stream;
    if (audio !== sentStreams.audio || video !== sentStreams.video) {
      sentStreams = { audio, video };
      transport.setLocalStreams(sentStreams);
    }
  }

  const unsubscribeFromLocalMedia = localMedia.subscribe(updateSentStreams);
  updateSentStreams();
  restartPresenceTimer();

  return {
    getState: () => state,

    applyState({ media, negotiation }) {
      restartPresenceTimer();
      setState({ isPresent: true, media });
      updateSentStreams();
      if (negotiation) {
        transport.applyNegotiation(negotiation);
      }
    },

    close() {
      clearTimeout(presenceTimer);
      unsubscribeFromLocalMedia();
      transport.close();
    },
  };
}
