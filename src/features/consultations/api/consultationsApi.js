import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['Consultation']} Consultation */

/**
 * @param {{ group?: string, cursor?: string | null }} params
 * @returns {Promise<Schemas['PaginatedConsultationList']>}
 */
export async function fetchConsultations(params) {
  const response = await apiClient.get('/consultations', { params });
  return response.data;
}

/** @returns {Promise<Consultation>} */
export async function fetchConsultation(consultationId) {
  const response = await apiClient.get(`/consultations/${consultationId}`);
  return response.data;
}

/**
 * @param {Schemas['CreateConsultationRequest']} request
 * @returns {Promise<Consultation>}
 */
export async function createConsultation(request) {
  const response = await apiClient.post('/consultations', request);
  return response.data;
}

/**
 * @param {string} consultationId
 * @param {'pay' | 'confirm' | 'decline' | 'cancel' | 'reschedule' | 'complete'} action
 * @param {Schemas['CancelConsultationRequest'] | Schemas['RescheduleConsultationRequest']} [body]
 * @returns {Promise<Consultation>}
 */
export async function performConsultationAction(consultationId, action, body) {
  const response = await apiClient.post(
    `/consultations/${consultationId}/${action}`,
    body,
  );
  return response.data;
}
