import { computeSafetyNumber } from './safetyNumber';
import { vectors } from '../../test/crypto/vectors';

function formatSafetyNumber(name, peerName) {
  return computeSafetyNumber(
    vectors.keyPairs[name].publicKey,
    vectors.keyPairs[peerName].publicKey,
  ).join(' ');
}

it.each([
  ['sender', 'recipient'],
  ['recipient', 'sender'],
])('matches the test vector for the %s', (name, peerName) => {
  expect(formatSafetyNumber(name, peerName)).toBe(vectors.safetyNumber);
});

it('changes with a key', () => {
  expect(formatSafetyNumber('earlierSender', 'recipient')).not.toBe(
    vectors.safetyNumber,
  );
});
