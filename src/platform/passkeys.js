import { create, get, isSupported } from 'react-native-passkeys';

import { CodedError } from '../api/errors';

// The library identifies an error by `code` on iOS and by `message` on Android.
function handleError(cause) {
  if (
    cause.code === 'ERR_USER_CANCELLED' ||
    cause.message.includes('UserCancelled')
  ) {
    return null;
  }
  const code = cause.message.includes('NoCredentials')
    ? 'passkey_not_found'
    : 'passkey_failed';
  throw new CodedError(code, `WebAuthn request failed: ${cause.message}`, {
    cause,
  });
}

/** WebAuthn with options and credentials in their JSON form. A cancelled request resolves with null. */
export const passkeys = {
  isSupported: () => isSupported(),
  createCredential: options => create(options).catch(handleError),
  getCredential: options => get(options).catch(handleError),
};
