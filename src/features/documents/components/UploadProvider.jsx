import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { encryptDocument } from '../../../crypto/documentCipher';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useKeyring, usePeerKeyStore } from '../../encryption';
import { putDocument } from '../api/documentsApi';
import { getDocumentsQueryKey } from '../hooks/useDocumentsQuery';
import { UploadStoreContext } from '../hooks/useUploads';
import { createUploadStore } from '../utils/uploadStore';

/** Runs uploads and keeps document lists current. `onUploaded(consultationId)` must be stable. */
export function UploadProvider({ onUploaded, children }) {
  const { files } = usePlatform();
  const keyring = useKeyring();
  const peerKeyStore = usePeerKeyStore();
  const queryClient = useQueryClient();

  const uploadStore = useMemo(() => {
    async function transferFile({
      id,
      consultation,
      file,
      ...transferOptions
    }) {
      const consultationId = consultation.id;
      const { content, ...encryptedFields } = await encryptDocument({
        keyring,
        peerKey: await peerKeyStore.getTrustedKey(consultation),
        consultationId,
        id,
        participantIds: [consultation.clientId, consultation.lawyerId],
        fileName: file.name,
        content: file.bytes,
      });
      const { part, remove } = await files.createUploadPart(content);
      await putDocument(
        {
          id,
          consultationId,
          mimeType: file.mimeType,
          ...encryptedFields,
          content: part,
        },
        transferOptions,
      ).finally(remove);
      await Promise.all([
        queryClient.invalidateQueries({
          queryKey: getDocumentsQueryKey(consultationId),
        }),
        onUploaded(consultationId),
      ]);
    }
    return createUploadStore(transferFile);
  }, [files, keyring, peerKeyStore, queryClient, onUploaded]);

  useSocketEvent('message.send', ({ consultationId, document }) => {
    if (document) {
      queryClient.invalidateQueries({
        queryKey: getDocumentsQueryKey(consultationId),
      });
    }
  });

  return (
    <UploadStoreContext value={uploadStore}>{children}</UploadStoreContext>
  );
}
