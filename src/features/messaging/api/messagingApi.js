import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Message'][]>} The page that ends before the sequence `before`, or the last page. */
export async function fetchMessages({ consultationId, before }) {
  const response = await apiClient.get(
    `/consultations/${consultationId}/messages`,
    { params: { before } },
  );
  return response.data;
}

/** @returns {Promise<Schemas['UnreadThread'][]>} */
export async function fetchUnreadThreads() {
  const response = await apiClient.get('/me/unread-messages');
  return response.data;
}
