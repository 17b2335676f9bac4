import { apiClient } from '../../../api/client';
import { uploadPhoto } from './uploadPhoto';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LawyerProfile']>} */
export async function fetchLawyerProfile() {
  const response = await apiClient.get('/me/lawyer-profile');
  return response.data;
}

/**
 * @param {Schemas['PatchedLawyerProfileChangesRequest']} changes
 * @returns {Promise<Schemas['LawyerProfile']>}
 */
export async function updateLawyerProfile(changes) {
  const response = await apiClient.patch('/me/lawyer-profile', changes);
  return response.data;
}

/** @returns {Promise<Schemas['LawyerProfile']>} */
export function uploadProfilePhoto(photo) {
  return uploadPhoto('/me/lawyer-profile/photo', photo);
}

/** @returns {Promise<Schemas['LawyerProfile']>} */
export async function deleteProfilePhoto() {
  const response = await apiClient.delete('/me/lawyer-profile/photo');
  return response.data;
}

/** @returns {Promise<Schemas['ProfileChoices']>} */
export async function fetchProfileChoices() {
  const response = await apiClient.get('/profile-choices');
  return response.data;
}
