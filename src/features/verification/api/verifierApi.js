import { base64 } from '@scure/base';

import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedApplicationSummaryList']>} */
export async function fetchApplications(cursor) {
  const response = await apiClient.get('/applications', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<Schemas['Application']>} */
export async function fetchApplication(lawyerId) {
  const response = await apiClient.get(`/applications/${lawyerId}`);
  return response.data;
}

/**
 * @param {string} lawyerId
 * @param {'approve' | 'reject' | 'revoke'} action
 * @param {Schemas['ApprovalRequest'] | Schemas['RejectionRequest'] | Schemas['RevocationRequest']} body
 * @returns {Promise<Schemas['Application']>}
 */
export async function decideApplication(lawyerId, action, body) {
  const response = await apiClient.post(
    `/applications/${lawyerId}/${action}`,
    body,
  );
  return response.data;
}

/** @returns {Promise<Schemas['PaginatedVerificationDecisionList']>} */
export async function fetchDecisions({ search, cursor }) {
  const response = await apiClient.get('/verification-decisions', {
    params: { search, cursor },
  });
  return response.data;
}

/** @returns {Promise<string>} A data URI, so that the photo is never written to disk. */
export async function fetchVerificationFileUri(fileId) {
  const response = await apiClient.get(`/verification-files/${fileId}`, {
    responseType: 'arraybuffer',
  });
  return `data:image/jpeg;base64,${base64.encode(new Uint8Array(response.data))}`;
}
