import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Screen } from '../../../components';
import { BackupMethodCard } from '../components/BackupMethodCard';
import { Introduction } from '../components/Introduction';
import { PasskeyBackupCard } from '../components/PasskeyBackupCard';
import { useSetupProgress } from '../hooks/useSetupProgress';

export function EncryptionSetupScreen({ navigation }) {
  const { t } = useTranslation('encryption');
  const { finishSetup } = useSetupProgress();

  return (
    <Screen>
      <Introduction
        icon={ShieldCheck}
        label={t('backup.title')}
        headline={t('setup.headline')}
        message={t('setup.message')}
      />
      <PasskeyBackupCard />
      <BackupMethodCard
        method="code"
        onCreate={() => navigation.navigate('SetupRecoveryCode')}
      />
      <Notice tone="warning" style={styles.warning}>
        {t('setup.warning')}
      </Notice>
      <Button
        variant="secondary"
        label={t('setup.skip')}
        onPress={finishSetup}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: 'auto' },
});
