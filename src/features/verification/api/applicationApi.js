import { apiClient } from '../../../api/client';
import { uploadPhoto } from '../../profile';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VerificationFile'][]>} */
export async function fetchOwnVerificationFiles() {
  const response = await apiClient.get('/me/verification-files');
  return response.data;
}

/** @returns {Promise<Schemas['VerificationFile']>} */
export function uploadVerificationFile(kind, photo) {
  return uploadPhoto(`/me/verification-files/${kind}`, photo);
}

/** @returns {Promise<Schemas['LawyerProfile']>} */
export async function submitApplication() {
  const response = await apiClient.post('/me/application/submit');
  return response.data;
}
