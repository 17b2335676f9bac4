import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { encryptMessage } from '../../../crypto/messageCipher';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSocket } from '../../../hooks/useSocket';
import { useStorage } from '../../../hooks/useStorage';
import { UploadProvider } from '../../documents';
import { useKeyring, usePeerKeyStore } from '../../encryption';
import { useIncomingMessages } from '../hooks/useIncomingMessages';
import { MessagingStoresContext } from '../hooks/useMessagingStores';
import { getThreadQueryKey } from '../hooks/useThreadQuery';
import { createOutbox } from '../state/outbox';
import { startOutboxSender } from '../state/outboxSender';
import { createThreadStore } from '../state/threadStore';

/** Sends and receives messages and documents on every screen. */
export function MessagingProvider({ children }) {
  const storage = useStorage();
  const socket = useSocket();
  const keyring = useKeyring();
  const peerKeyStore = usePeerKeyStore();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();

  const outbox = useMemo(() => createOutbox(storage), [storage]);
  const stores = useMemo(
    () => ({
      outbox,
      threadStore: createThreadStore({ storage, socket, keyring, userId }),
    }),
    [outbox, storage, socket, keyring, userId],
  );
  const { threadStore } = stores;

  useIncomingMessages(threadStore);

  useEffect(() => {
    async function sendEntry({ id, consultation, text }) {
      const consultationId = consultation.id;
      const peerKey = await peerKeyStore.getTrustedKey(consultation);
      const encryptedFields = await encryptMessage({
        keyring,
        peerKey,
        consultationId,
        id,
        text,
      });
      await threadStore.addMessage(
        await socket.request('message.send', {
          id,
          consultationId,
          ...encryptedFields,
        }),
      );
    }
    return startOutboxSender({ outbox, socket, sendEntry });
  }, [outbox, threadStore, socket, keyring, peerKeyStore]);

  const refetchThread = useCallback(
    consultationId =>
      queryClient.invalidateQueries({
        queryKey: getThreadQueryKey(consultationId),
      }),
    [queryClient],
  );

  return (
    <MessagingStoresContext value={stores}>
      <UploadProvider onUploaded={refetchThread}>{children}</UploadProvider>
    </MessagingStoresContext>
  );
}
