import { decryptSignal, encryptSignal } from '../../../crypto/signalCipher';
import { createTaskQueue } from '../../../utils/createTaskQueue';

/**
 * Shares the state of one join with the peer's latest join, end-to-end encrypted.
 *
 * Every signal holds the sender's whole state and a growing `revision`, so the
 * next signal makes up for one that was lost, and a late one is ignored.
 *
 * @param {object} options
 * @param {{ keyring: object, peerKey: object }} options.keys
 * @param {(type: string, data: object) => Promise<void>} options.sendFrame Never rejects.
 * @param {() => void} options.onPeerJoin The peer joined, or replaced their join.
 * @param {(state: object) => void} options.onPeerState Only for signals addressed to `joinId`.
 * @param {() => void} options.onDecryptionError
 */
export function createSignalChannel({
  socket,
  consultationId,
  joinId,
  keys,
  sendFrame,
  onPeerJoin,
  onPeerState,
  onDecryptionError,
}) {
  const enqueueTask = createTaskQueue();
  let localState = {};
  let peer = { joinId: null, joinNumber: 0, revision: 0 };
  let revision = 0;
  let sentRevision = 0;
  let needsReply = false;
  let isClosed = false;

  async function sendLatestState() {
    if (sentRevision === revision) {
      return;
    }
    const signal = {
      revision,
      needsReply,
      recipientJoinId: peer.joinId,
      state: localState,
    };
    sentRevision = revision;
    needsReply = false;
    const { nonce, ciphertext } = await encryptSignal({
      ...keys,
      consultationId,
      joinId,
      signal,
    });
    await sendFrame('call.signal', { nonce, ciphertext });
  }

  /** Changes made while a signal is in flight go out together in the next one. */
  function publishState(changes = {}) {
    localState = { ...localState, ...changes };
    revision += 1;
    enqueueTask(sendLatestState);
  }

  function applySignal(envelope, signal) {
    if (envelope.joinNumber > peer.joinNumber) {
      const { joinNumber } = envelope;
      peer = { joinId: envelope.joinId, joinNumber, revision: 0 };
      onPeerJoin();
      publishState();
    }
    if (envelope.joinId !== peer.joinId || signal.revision <= peer.revision) {
      return;
    }
    peer.revision = signal.revision;
    if (signal.recipientJoinId === joinId) {
      onPeerState(signal.state);
    }
    if (signal.needsReply) {
      publishState();
    }
  }

  async function receiveSignal(envelope) {
    if (envelope.consultationId !== consultationId) {
      return;
    }
    let signal;
    try {
      signal = await decryptSignal({ ...keys, consultationId, envelope });
    } catch {
      onDecryptionError();
      return;
    }
    if (!isClosed) {
      applySignal(envelope, signal);
    }
  }

  function requestPeerState() {
    needsReply = true;
    publishState();
  }

  const unsubscribeFunctions = [
    socket.subscribe('call.signal', receiveSignal),
    socket.subscribe('connected', requestPeerState),
  ];

  return {
    publishState,
    /** Stops receiving. State that is already published is still sent. */
    close() {
      isClosed = true;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
