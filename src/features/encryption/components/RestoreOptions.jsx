import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, OptionCard } from '../../../components';
import { decryptBackup } from '../../../crypto/backupCipher';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccountKeys } from '../hooks/useAccountKeys';
import { useDeviceKeyPairs } from '../hooks/useDeviceKeyPairs';
import { useRestoreKeyPairs } from '../hooks/useRestoreKeyPairs';
import { BACKUP_METHOD_ICONS } from '../utils/backupMethods';
import { readPasskeySecret } from '../utils/passkeySecret';

/** The three routes to the keys that this device lacks. */
export function RestoreOptions() {
  const { t } = useTranslation('encryption');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { passkeys } = usePlatform();
  const { keys, backups, passkeyDomain } = useAccountKeys();
  const { hasKey } = useDeviceKeyPairs();
  const restoreKeyPairs = useRestoreKeyPairs();

  const missingKeyBackups = backups.filter(({ keyId }) => !hasKey(keyId));
  const passkeyBackups = missingKeyBackups.filter(
    ({ method }) => method === 'passkey',
  );
  const hasPasskey = passkeyBackups.length > 0;
  const hasCode = missingKeyBackups.some(({ method }) => method === 'code');

  async function restoreByPasskey() {
    const passkey = await readPasskeySecret({
      passkeys,
      domain: passkeyDomain,
      credentialIds: passkeyBackups.map(backup => backup.credentialId),
    });
    if (passkey) {
      const backup = passkeyBackups.find(
        ({ credentialId }) => credentialId === passkey.credentialId,
      );
      await restoreKeyPairs(
        await decryptBackup({
          backup,
          secret: passkey.secret,
          publicKeys: keys,
        }),
      );
    }
  }

  const passkeyRestore = useMutation({
    mutationFn: restoreByPasskey,
    meta: { showsOwnError: true },
  });

  return (
    <>
      <OptionCard
        icon={BACKUP_METHOD_ICONS.passkey}
        title={t('methods.passkey.add')}
        subtitle={t(hasPasskey ? 'methods.passkey.hint' : 'restore.notSetUp')}
        disabled={!hasPasskey}
        loading={passkeyRestore.isPending}
        onPress={() => passkeyRestore.mutate()}
      />
      <ErrorNotice error={passkeyRestore.error} />
      <OptionCard
        icon={BACKUP_METHOD_ICONS.code}
        title={t('restore.code')}
        subtitle={t(hasCode ? 'restore.codeHint' : 'restore.notSetUp')}
        disabled={!hasCode}
        onPress={() => navigation.navigate('RestoreByCode')}
      />
      <OptionCard
        icon={Smartphone}
        title={t('restore.transfer')}
        subtitle={t(
          isOnline ? 'restore.transferHint' : 'common:offline.action',
        )}
        disabled={!isOnline}
        onPress={() => navigation.navigate('RestoreByTransfer')}
      />
    </>
  );
}
