import { x25519 } from '@noble/curves/ed25519.js';

import { deriveSharedKey } from './keyDerivation';
import { getKeyPair } from '../../test/crypto/vectors';

jest.mock('@noble/curves/ed25519.js', () => {
  const actual = jest.requireActual('@noble/curves/ed25519.js');
  return {
    x25519: { getSharedSecret: jest.fn(actual.x25519.getSharedSecret) },
  };
});

it('computes the X25519 secret once per peer', () => {
  const { privateKey } = getKeyPair('sender');
  const { publicKey } = getKeyPair('recipient');

  deriveSharedKey(privateKey, publicKey, 'terazi/v1/message/1');
  deriveSharedKey(privateKey, publicKey, 'terazi/v1/call/2');

  expect(x25519.getSharedSecret).toHaveBeenCalledTimes(1);
});
