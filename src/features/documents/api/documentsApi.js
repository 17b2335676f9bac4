import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

// Long enough for the largest document at 30 KB a second.
const TRANSFER_TIMEOUT_MS = 15 * 60_000;

/** @returns {Promise<Schemas['PaginatedDocumentList']>} */
export async function fetchDocuments({ consultationId, cursor }) {
  const response = await apiClient.get(
    `/consultations/${consultationId}/documents`,
    { params: { cursor } },
  );
  return response.data;
}

/**
 * @param {Schemas['UploadDocumentRequest']} fields `content` is a `FormData` file part.
 * @returns {Promise<Schemas['Document']>}
 */
export async function putDocument(
  { wrappedKeys, ...fields },
  { signal, onProgress },
) {
  const body = new FormData();
  body.append('wrappedKeys', JSON.stringify(wrappedKeys));
  for (const [name, value] of Object.entries(fields)) {
    body.append(name, value);
  }
  const response = await apiClient.put('/documents', body, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

/** @returns {Promise<Uint8Array>} The ciphertext. */
export async function fetchDocumentContent(
  documentId,
  { adapter, signal, onProgress },
) {
  const response = await apiClient.get(`/documents/${documentId}`, {
    adapter,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return new Uint8Array(response.data);
}
