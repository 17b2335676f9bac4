import { CodedError } from '../../../src/api/errors';

async function resolveCredential(request) {
  try {
    return (await request).toJSON();
  } catch (cause) {
    if (cause.name === 'NotAllowedError') {
      return null;
    }
    throw new CodedError('passkey_failed', cause.message, { cause });
  }
}

/** The browser's own WebAuthn. It needs the preview to be opened at `localhost`, not at an IP address. */
export const passkeys = {
  isSupported: () =>
    Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  createCredential: options =>
    resolveCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: options =>
    resolveCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
