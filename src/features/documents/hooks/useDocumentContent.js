import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { decryptDocumentContent } from '../../../crypto/documentCipher';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../hooks/usePlatform';
import { useKeyring } from '../../encryption';
import { fetchDocumentContent } from '../api/documentsApi';

/** Downloads and decrypts `document`. The plaintext stays in memory only while the caller is mounted. */
export function useDocumentContent(document) {
  const { downloadAdapter } = usePlatform();
  const keyring = useKeyring();
  const userId = useCurrentUser().id;
  const [progress, setProgress] = useState(0);

  const query = useQuery({
    queryKey: ['documentContent', document.id],
    queryFn: async ({ signal }) =>
      decryptDocumentContent({
        keyring,
        userId,
        consultationId: document.consultationId,
        document,
        content: await fetchDocumentContent(document.id, {
          adapter: downloadAdapter,
          signal,
          onProgress: setProgress,
        }),
      }),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });

  return { query, progress };
}
