import { useState } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStorage } from '../../../hooks/useStorage';
import { KeyringContext } from '../hooks/useKeyring';
import { PeerKeyStoreContext } from '../hooks/usePeerKeyStore';
import { createPeerKeyStore } from '../utils/peerKeyStore';

export function KeyringProvider({ keyring, children }) {
  const storage = useStorage();
  const { role } = useCurrentUser();
  const [peerKeyStore] = useState(() => createPeerKeyStore({ storage, role }));

  return (
    <KeyringContext value={keyring}>
      <PeerKeyStoreContext value={peerKeyStore}>{children}</PeerKeyStoreContext>
    </KeyringContext>
  );
}
