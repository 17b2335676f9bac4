// A key bundle is the concatenated private keys of one account, encrypted.
import { concatBytes } from '@noble/hashes/utils.js';

import { decryptFromFields, encryptToFields } from './envelope';
import { KEY_SIZE_BYTES } from './keyDerivation';
import { derivePublicKey } from './keyPair';

/** Resolves with `{ nonce, ciphertext }`. */
export function encryptKeyBundle({ key, keyPairs, associatedData }) {
  const plaintext = concatBytes(
    ...keyPairs.map(({ privateKey }) => privateKey),
  );
  return encryptToFields({ key, plaintext, associatedData });
}

function matchKeyPair(privateKey, publicKeys) {
  const publicKey = derivePublicKey(privateKey);
  const accountKey = publicKeys.find(key => key.publicKey === publicKey);
  if (!accountKey) {
    throw new Error(`publicKey=${publicKey} is not a key of the account`);
  }
  return { id: accountKey.id, publicKey, privateKey };
}

/**
 * Rejects unless each private key matches one of the account's `publicKeys`.
 *
 * @returns {Promise<import('./keyPair').KeyPair[]>}
 */
export async function decryptKeyBundle({
  key,
  fields,
  associatedData,
  publicKeys,
}) {
  const plaintext = await decryptFromFields({ key, fields, associatedData });
  const keyPairs = [];
  for (let offset = 0; offset < plaintext.length; offset += KEY_SIZE_BYTES) {
    const privateKey = plaintext.slice(offset, offset + KEY_SIZE_BYTES);
    keyPairs.push(matchKeyPair(privateKey, publicKeys));
  }
  return keyPairs;
}
