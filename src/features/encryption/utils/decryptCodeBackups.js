import { CodedError } from '../../../api/errors';
import { decryptBackup } from '../../../crypto/backupCipher';
import { parseRecoveryCode } from '../../../crypto/recoveryCode';

/** Resolves with the key pairs that `recoveryCode` opens. A code does not name its backup, so all are tried. */
export async function decryptCodeBackups(recoveryCode, { keys, backups }) {
  const secret = parseRecoveryCode(recoveryCode);
  const codeBackups = backups.filter(({ method }) => method === 'code');
  const results = await Promise.allSettled(
    codeBackups.map(backup =>
      decryptBackup({ backup, secret, publicKeys: keys }),
    ),
  );
  const keyPairs = results.flatMap(result => result.value ?? []);
  if (keyPairs.length === 0) {
    throw new CodedError(
      'backup_mismatch',
      `The recovery code decrypts none of backupCount=${codeBackups.length}`,
    );
  }
  return keyPairs;
}
