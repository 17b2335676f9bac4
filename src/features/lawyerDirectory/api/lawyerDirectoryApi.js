import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/**
 * @param {import('../../../api/schema').operations['listLawyers']['parameters']['query']} filters
 * @returns {Promise<Schemas['LawyerSummary'][]>}
 */
export async function fetchLawyers(filters) {
  const response = await apiClient.get('/lawyers', { params: filters });
  return response.data;
}

/** @returns {Promise<Schemas['Lawyer']>} */
export async function fetchLawyer(lawyerId) {
  const response = await apiClient.get(`/lawyers/${lawyerId}`);
  return response.data;
}

/** @returns {Promise<Schemas['Slot'][]>} */
export async function fetchSlots(lawyerId) {
  const response = await apiClient.get(`/lawyers/${lawyerId}/slots`);
  return response.data;
}
