import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const EXPORT_TIMEOUT_MS = 120_000;

/** @param {Schemas['PasswordChangeRequest']} fields */
export async function changePassword(fields) {
  await apiClient.post('/me/password', fields);
}

/**
 * @param {Schemas['ContactChangeRequest']} fields
 * @returns {Promise<Schemas['PendingCode']>}
 */
export async function requestContactChange(fields) {
  const response = await apiClient.post('/me/contact', fields);
  return response.data;
}

/**
 * @param {Schemas['CodeRequest']} fields
 * @returns {Promise<Schemas['User']>}
 */
export async function confirmContactChange(fields) {
  const response = await apiClient.post('/me/contact/confirm', fields);
  return response.data;
}

/** @returns {Promise<Schemas['PaginatedDeviceList']>} */
export async function fetchDevices(cursor) {
  const response = await apiClient.get('/me/devices', { params: { cursor } });
  return response.data;
}

export async function signOutDevice(deviceId) {
  await apiClient.delete(`/me/devices/${deviceId}`);
}

export async function signOutOtherDevices() {
  await apiClient.delete('/me/devices');
}

/** @returns {Promise<Record<string, unknown>>} */
export async function fetchServerExport() {
  const response = await apiClient.get('/me/export', {
    timeout: EXPORT_TIMEOUT_MS,
  });
  return response.data;
}

/** @param {import('../../../api/schema').operations['deleteAccount']['requestBody']['content']['application/json']} fields */
export async function deleteAccount(fields) {
  await apiClient.delete('/me', { data: fields });
}

/** @returns {Promise<Schemas['Operator']>} */
export async function fetchOperator() {
  const response = await apiClient.get('/legal/operator');
  return response.data;
}
