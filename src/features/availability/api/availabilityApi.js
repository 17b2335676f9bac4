import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Availability']>} */
export async function fetchAvailability() {
  const response = await apiClient.get('/me/availability');
  return response.data;
}

/**
 * @param {Schemas['PatchedAvailabilityChangesRequest']} changes
 * @returns {Promise<Schemas['Availability']>}
 */
export async function updateAvailability(changes) {
  const response = await apiClient.patch('/me/availability', changes);
  return response.data;
}
