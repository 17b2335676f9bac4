// A passkey serves only as the source of a secret, its PRF output. The server
// verifies no assertion, so the challenges are generated here.
import { base64urlnopad } from '@scure/base';

import { CodedError } from '../../../api/errors';
import { generateRandomBytes } from '../../../crypto/random';
import { encodeUtf8 } from '../../../crypto/utf8';

const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };
const RANDOM_VALUE_SIZE_BYTES = 32;
const PRF_EXTENSION = {
  prf: {
    eval: {
      first: base64urlnopad.encode(encodeUtf8('terazi/v1/passkey-backup')),
    },
  },
};

function generateRandomValue() {
  return base64urlnopad.encode(generateRandomBytes(RANDOM_VALUE_SIZE_BYTES));
}

function requireSupport(passkeys) {
  if (!passkeys.isSupported()) {
    throw new CodedError('passkey_unsupported', 'The device lacks WebAuthn');
  }
}

function extractSecret(credential) {
  const prfOutput = credential.clientExtensionResults?.prf?.results?.first;
  if (!prfOutput) {
    throw new CodedError(
      'passkey_unsupported',
      'The authenticator returned no PRF output',
    );
  }
  return {
    credentialId: credential.id,
    secret: base64urlnopad.decode(prfOutput),
  };
}

/** Resolves with `{ credentialId, secret }` of one of `credentialIds`, or null when the user cancels. */
export async function readPasskeySecret({ passkeys, domain, credentialIds }) {
  requireSupport(passkeys);
  const credential = await passkeys.getCredential({
    rpId: domain,
    challenge: generateRandomValue(),
    allowCredentials: credentialIds.map(id => ({ id, type: 'public-key' })),
    userVerification: 'required',
    extensions: PRF_EXTENSION,
  });
  return credential && extractSecret(credential);
}

/** Creates a passkey and resolves with `{ credentialId, secret }`, or null when the user cancels. */
export async function createPasskeySecret({ passkeys, domain, userName }) {
  requireSupport(passkeys);
  const credential = await passkeys.createCredential({
    rp: { id: domain, name: 'Terazi' },
    // With a repeated user handle, the authenticator would overwrite a passkey that a backup still needs.
    user: { id: generateRandomValue(), name: userName, displayName: userName },
    challenge: generateRandomValue(),
    pubKeyCredParams: Object.values(COSE_ALGORITHMS).map(alg => ({
      alg,
      type: 'public-key',
    })),
    authenticatorSelection: {
      authenticatorAttachment: 'platform',
      residentKey: 'required',
      userVerification: 'required',
    },
    extensions: PRF_EXTENSION,
  });
  if (!credential) {
    return null;
  }
  const prf = credential.clientExtensionResults?.prf;
  if (prf?.enabled && !prf.results) {
    // Some authenticators evaluate the PRF only in an assertion.
    return readPasskeySecret({
      passkeys,
      domain,
      credentialIds: [credential.id],
    });
  }
  return extractSecret(credential);
}
