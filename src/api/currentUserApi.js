import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['CurrentUser']} User */

/** @returns {Promise<User>} */
export async function fetchCurrentUser() {
  const response = await apiClient.get('/me');
  return response.data;
}

/**
 * @param {Partial<Pick<User, 'fullName' | 'language'>>} changes
 * @returns {Promise<User>}
 */
export async function updateCurrentUser(changes) {
  const response = await apiClient.patch('/me', changes);
  return response.data;
}
