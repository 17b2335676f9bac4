import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useSheet } from '../../../components';
import { encryptBackup } from '../../../crypto/backupCipher';
import { usePlatform } from '../../../hooks/usePlatform';
import { createKeyBackup } from '../api/encryptionApi';
import { useStoreAccountKeys } from './useAccountKeys';
import { useBackupStatus } from './useBackupStatus';
import { useKeyring } from './useKeyring';
import { useSetupProgress } from './useSetupProgress';

/**
 * `saveBackup({ id, secret, credentialId })` encrypts and uploads a backup. If that
 * replaces one, it opens the `ReauthenticationSheet` that takes `sheetProps` instead.
 */
export function useSaveBackup({ method, onSaved }) {
  const { t } = useTranslation('encryption');
  const { haptics } = usePlatform();
  const keyring = useKeyring();
  const { backups } = useBackupStatus();
  const { finishSetup } = useSetupProgress();
  const storeAccountKeys = useStoreAccountKeys();
  const sheet = useSheet();
  const [replacement, setReplacement] = useState(null);

  async function uploadBackup({ id, secret, credentialId }, reauthentication) {
    const fields = await encryptBackup({ keyring, method, secret });
    await storeAccountKeys(
      await createKeyBackup({ id, credentialId, reauthentication, ...fields }),
    );
    haptics.notifySuccess();
    showToast(t(`methods.${method}.saved`));
    onSaved?.();
    await finishSetup();
  }

  async function saveBackup(backup) {
    // An equal id means that this backup was stored and only the response was lost.
    if (
      backups.some(
        stored => stored.method === method && stored.id !== backup.id,
      )
    ) {
      setReplacement(backup);
      sheet.open();
    } else {
      await uploadBackup(backup);
    }
  }

  return {
    saveBackup,
    sheetProps: {
      ...sheet.props,
      title: t(`methods.${method}.replace`),
      message: t(`methods.${method}.replaceMessage`),
      onConfirm: reauthentication =>
        uploadBackup(replacement, reauthentication),
    },
  };
}
