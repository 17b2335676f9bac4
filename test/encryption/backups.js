import { encryptBackup } from '../../src/crypto/backupCipher';
import { generateUuid } from '../../src/crypto/random';
import { encodeRecoveryCode } from '../../src/crypto/recoveryCode';
import { createPasskeySecret } from '../../src/features/encryption/utils/passkeySecret';
import { BACKUP_CREATED_AT } from './mockKeyServer';

const RECOVERY_SECRET = new Uint8Array(32).fill(0x7f);
/** Starts with "legal winner thank year wave sausage". */
export const RECOVERY_CODE = encodeRecoveryCode(RECOVERY_SECRET).join(' ');

async function createBackup({ credentialId = '', ...options }) {
  return {
    id: generateUuid(),
    createdAt: BACKUP_CREATED_AT,
    credentialId,
    ...(await encryptBackup(options)),
  };
}

export function createCodeBackup(keyring, secret = RECOVERY_SECRET) {
  return createBackup({ keyring, method: 'code', secret });
}

export async function createPasskeyBackup(keyring, passkeys) {
  const passkey = await createPasskeySecret({ passkeys });
  return createBackup({ keyring, method: 'passkey', ...passkey });
}
