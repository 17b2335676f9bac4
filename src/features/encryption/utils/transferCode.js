import { CodedError } from '../../../api/errors';

// Not a link that the app handles, so that only a deliberate scan in Settings starts a transfer.
const PREFIX = 'terazi/v1/transfer';
const TRANSFER_CODE_PATTERN = new RegExp(
  `^${PREFIX} ([0-9a-f-]{36}) ([A-Za-z0-9+/]{43}=)$`,
);

/** Returns the text of the QR code that the new device shows. */
export function formatTransferCode(ephemeralKey) {
  return `${PREFIX} ${ephemeralKey.id} ${ephemeralKey.publicKey}`;
}

/** @returns {import('../../../crypto/keyPair').PublicKey} The new device's ephemeral key. */
export function parseTransferCode(text) {
  const match = TRANSFER_CODE_PATTERN.exec(text);
  if (!match) {
    throw new CodedError(
      'transfer_code_invalid',
      `The scanned text does not match "${PREFIX} <id> <publicKey>"`,
    );
  }
  const [, id, publicKey] = match;
  return { id, publicKey };
}
