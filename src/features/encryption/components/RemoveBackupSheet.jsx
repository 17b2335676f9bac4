import { useTranslation } from 'react-i18next';

import { Notice, showToast } from '../../../components';
import { removeKeyBackup } from '../api/encryptionApi';
import { useStoreAccountKeys } from '../hooks/useAccountKeys';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { ReauthenticationSheet } from './ReauthenticationSheet';

export function RemoveBackupSheet({ method, backupId, ...sheetProps }) {
  const { t } = useTranslation('encryption');
  const { backups } = useBackupStatus();
  const storeAccountKeys = useStoreAccountKeys();

  async function removeBackup(reauthentication) {
    await storeAccountKeys(await removeKeyBackup(backupId, reauthentication));
    showToast(t('backup.removed'));
  }

  return (
    <ReauthenticationSheet
      {...sheetProps}
      title={t(`methods.${method}.remove`)}
      message={t(`methods.${method}.removeMessage`)}
      onConfirm={removeBackup}
    >
      {backups.length === 1 && (
        <Notice tone="warning" title={t('backup.lastBackupWarning')}>
          {t('setup.warning')}
        </Notice>
      )}
    </ReauthenticationSheet>
  );
}
