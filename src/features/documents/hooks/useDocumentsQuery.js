import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useKeyring } from '../../encryption';
import { fetchDocuments } from '../api/documentsApi';
import { decryptDocumentName } from '../utils/decryptDocumentName';

export function getDocumentsQueryKey(consultationId) {
  return ['documents', consultationId];
}

/** `data` is the consultation's documents with their decrypted `name`, newest first. */
export function useDocumentsQuery(consultationId) {
  const keyring = useKeyring();
  const userId = useCurrentUser().id;

  return useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: getDocumentsQueryKey(consultationId),
    async queryFn({ pageParam: cursor }) {
      const page = await fetchDocuments({ consultationId, cursor });
      const results = await Promise.all(
        page.results.map(document =>
          decryptDocumentName({ keyring, userId, consultationId, document }),
        ),
      );
      return { ...page, results };
    },
    select: flattenPages,
  });
}
