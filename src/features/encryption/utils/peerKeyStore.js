import { CodedError } from '../../../api/errors';
import { createStore } from '../../../utils/createStore';

const STORAGE_KEY_PREFIX = 'peerKeys/';

/** Returns the participant other than the user of `role`, or null when that account is deleted. */
export function getPeer(consultation, role) {
  return role === 'client' ? consultation.lawyer : consultation.client;
}

/**
 * Only the last accepted key is trusted for sending, so that a return to an
 * earlier key, which may be on a lost phone, needs acceptance too.
 *
 * @param {string[] | undefined} acceptedPublicKeys Oldest first; undefined until loaded.
 * @returns {'missing' | 'loading' | 'changed' | 'trusted'}
 */
export function getPeerKeyStatus(peer, acceptedPublicKeys) {
  if (!peer?.key) {
    return 'missing';
  }
  if (!acceptedPublicKeys) {
    return 'loading';
  }
  return acceptedPublicKeys.at(-1) === peer.key.publicKey
    ? 'trusted'
    : 'changed';
}

/** Pins each peer's public key on first use, and records the later keys that the user accepts. */
export function createPeerKeyStore({ storage, role }) {
  const store = createStore({});
  const loadsByPeerId = new Map();

  const getAcceptedPublicKeys = peer => store.getState()[peer?.id];

  function publishPublicKeys(peerId, publicKeys) {
    store.setState({ [peerId]: publicKeys });
  }

  async function acceptKey(peer) {
    const publicKeys = [
      ...(getAcceptedPublicKeys(peer) ?? []),
      peer.key.publicKey,
    ];
    await storage.setItem(STORAGE_KEY_PREFIX + peer.id, publicKeys);
    publishPublicKeys(peer.id, publicKeys);
  }

  async function readOrPinKey(peer) {
    const publicKeys = await storage.getItem(STORAGE_KEY_PREFIX + peer.id);
    if (publicKeys) {
      publishPublicKeys(peer.id, publicKeys);
    } else {
      await acceptKey(peer);
    }
  }

  /** Loads the accepted keys of `peer` once. If the storage fails, no key counts as accepted. */
  async function loadPeer(peer) {
    if (!peer?.key) {
      return;
    }
    if (!loadsByPeerId.has(peer.id)) {
      loadsByPeerId.set(
        peer.id,
        readOrPinKey(peer).catch(() => publishPublicKeys(peer.id, [])),
      );
    }
    await loadsByPeerId.get(peer.id);
  }

  return {
    acceptKey,
    getAcceptedPublicKeys,
    loadPeer,

    /** Resolves with the key to encrypt for, or rejects with `peer_key_changed` or `peer_key_missing`. */
    async getTrustedKey(consultation) {
      const peer = getPeer(consultation, role);
      await loadPeer(peer);
      const status = getPeerKeyStatus(peer, getAcceptedPublicKeys(peer));
      if (status !== 'trusted') {
        throw new CodedError(
          `peer_key_${status}`,
          `Peer key has status=${status} in consultationId=${consultation.id}`,
        );
      }
      return peer.key;
    },

    /** Calls `listener` when a peer's accepted keys are loaded or change. */
    subscribe: store.subscribe,
  };
}
