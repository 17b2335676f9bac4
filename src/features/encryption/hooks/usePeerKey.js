import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getPeer, getPeerKeyStatus } from '../utils/peerKeyStore';
import { useKeyring } from './useKeyring';
import { usePeerKeyStore } from './usePeerKeyStore';

/**
 * Returns the trust in the other participant's key. `peerKey` is null unless
 * `status` is `trusted`. `isUnverified(row)` tells whether a message or document
 * was exchanged with a key that the user has not accepted.
 */
export function usePeerKey(consultation) {
  const keyring = useKeyring();
  const peerKeyStore = usePeerKeyStore();
  const peer = getPeer(consultation, useCurrentUser().role);
  const acceptedPublicKeys = useSyncExternalStore(peerKeyStore.subscribe, () =>
    peerKeyStore.getAcceptedPublicKeys(peer),
  );
  const status = getPeerKeyStatus(peer, acceptedPublicKeys);

  useEffect(() => {
    peerKeyStore.loadPeer(peer);
  }, [peerKeyStore, peer]);

  const isUnverified = useCallback(
    ({ senderKey, recipientKey }) => {
      if (!acceptedPublicKeys) {
        return false;
      }
      const rowPeerKey = keyring.hasKey(senderKey.id)
        ? recipientKey
        : senderKey;
      return !acceptedPublicKeys.includes(rowPeerKey.publicKey);
    },
    [keyring, acceptedPublicKeys],
  );

  return {
    status,
    peer,
    peerKey: status === 'trusted' ? peer.key : null,
    isUnverified,
  };
}
