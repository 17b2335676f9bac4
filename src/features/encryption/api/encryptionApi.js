import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['AccountKeys']} AccountKeys */

/** @returns {Promise<AccountKeys>} */
export async function fetchAccountKeys() {
  const response = await apiClient.get('/me/keys');
  return response.data;
}

/**
 * @param {Schemas['CreateKeyRequest']} key
 * @returns {Promise<AccountKeys>}
 */
export async function createKey(key) {
  const response = await apiClient.post('/me/keys', key);
  return response.data;
}

/**
 * @param {Schemas['CreateKeyBackupRequest']} backup
 * @returns {Promise<AccountKeys>}
 */
export async function createKeyBackup(backup) {
  const response = await apiClient.post('/me/key-backups', backup);
  return response.data;
}

/**
 * @param {string} backupId
 * @param {Schemas['CodeRequest']} reauthentication
 * @returns {Promise<AccountKeys>}
 */
export async function removeKeyBackup(backupId, reauthentication) {
  const response = await apiClient.post(
    `/me/key-backups/${backupId}/remove`,
    reauthentication,
  );
  return response.data;
}

/** @returns {Promise<Schemas['KeyTransfer']>} */
export async function createKeyTransfer(transferId) {
  const response = await apiClient.post('/me/key-transfers', {
    id: transferId,
  });
  return response.data;
}

/** @returns {Promise<Schemas['KeyTransfer']>} */
export async function fetchKeyTransfer(transferId) {
  const response = await apiClient.get(`/me/key-transfers/${transferId}`);
  return response.data;
}

/**
 * @param {string} transferId
 * @param {Schemas['ApproveKeyTransferRequest']} keyBundle
 */
export async function approveKeyTransfer(transferId, keyBundle) {
  await apiClient.post(`/me/key-transfers/${transferId}/approve`, keyBundle);
}

export async function deleteKeyTransfer(transferId) {
  await apiClient.delete(`/me/key-transfers/${transferId}`);
}
