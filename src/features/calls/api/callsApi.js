import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {string} consultationId
 * @param {Schemas['CreateCallJoinRequest']} body
 * @returns {Promise<Schemas['CallJoin']>}
 */
export async function createCallJoin(consultationId, body) {
  const { data } = await apiClient.post(
    `/consultations/${consultationId}/call-joins`,
    body,
  );
  return data;
}
