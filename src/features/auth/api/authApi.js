import { apiClient } from '../../../api/client';
import { getDeviceName } from '../utils/deviceName';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const SIGN_OUT_TIMEOUT_MS = 5_000;

/**
 * @param {Schemas['SignUpRequest']} fields
 * @returns {Promise<Schemas['PendingCode']>}
 */
export async function signUp(fields) {
  const response = await apiClient.post('/auth/signup', fields);
  return response.data;
}

/** @returns {Promise<Schemas['Session']>} */
async function requestSession(path, fields) {
  const response = await apiClient.post(path, {
    ...fields,
    deviceName: getDeviceName(),
  });
  return response.data;
}

/** @param {Schemas['ConfirmSignUpRequest']} fields */
export function confirmSignUp(fields) {
  return requestSession('/auth/signup/confirm', fields);
}

/** @param {Schemas['SignInRequest']} fields */
export function signIn(fields) {
  return requestSession('/auth/login', fields);
}

export async function revokeCurrentToken() {
  await apiClient.post('/auth/logout', undefined, {
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}

/**
 * @param {Schemas['PasswordResetRequest']} fields
 * @returns {Promise<Schemas['PendingCode']>}
 */
export async function requestPasswordReset(fields) {
  const response = await apiClient.post('/auth/password-reset', fields);
  return response.data;
}

/** @param {Schemas['ConfirmPasswordResetRequest']} fields */
export function confirmPasswordReset(fields) {
  return requestSession('/auth/password-reset/confirm', fields);
}

/** @returns {Promise<Schemas['PendingCode']>} */
export async function requestReauthenticationCode() {
  const response = await apiClient.post('/auth/reauthentication');
  return response.data;
}

/** @returns {Promise<Schemas['PendingCode']>} */
export async function resendCode(codeId) {
  const response = await apiClient.post(`/auth/codes/${codeId}/resend`);
  return response.data;
}

/**
 * @param {Schemas['ConsentRequest']} fields
 * @returns {Promise<Schemas['User']>}
 */
export async function recordConsent(fields) {
  const response = await apiClient.post('/me/consent', fields);
  return response.data;
}
