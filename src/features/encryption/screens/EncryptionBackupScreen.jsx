import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';

import { OptionCard, Screen, ScreenHeader, Section } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { BackupMethodCard } from '../components/BackupMethodCard';
import { BackupStatusCard } from '../components/BackupStatusCard';
import { PasskeyBackupCard } from '../components/PasskeyBackupCard';
import { useAccountKeysQuery } from '../hooks/useAccountKeys';
import { useKeyring } from '../hooks/useKeyring';

export function EncryptionBackupScreen({ navigation }) {
  const { t } = useTranslation('encryption');
  const isOnline = useIsOnline();
  const keyring = useKeyring();
  const { data: accountKeys, refetch } = useAccountKeysQuery();
  const isEarlierKeyMissing = accountKeys.keys.some(
    ({ id }) => !keyring.hasKey(id),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      onRefresh={refetch}
    >
      <BackupStatusCard />
      <Section label={t('backup.methods')}>
        <PasskeyBackupCard />
        <BackupMethodCard
          method="code"
          onCreate={() => navigation.navigate('CreateRecoveryCode')}
        />
      </Section>
      <Section label={t('backup.otherPhone')}>
        <OptionCard
          icon={ScanQrCode}
          title={t('send.title')}
          subtitle={t(isOnline ? 'send.hint' : 'common:offline.action')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('SendKey')}
        />
      </Section>
      {isEarlierKeyMissing && (
        <Section label={t('backup.earlierKeys')}>
          <OptionCard
            icon={RotateCcwKey}
            title={t('backup.restoreEarlier')}
            subtitle={t('backup.restoreEarlierHint')}
            onPress={() => navigation.navigate('RestoreEarlierKey')}
          />
        </Section>
      )}
    </Screen>
  );
}
