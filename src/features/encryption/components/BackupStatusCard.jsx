import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { HeroCard, ListRow, Text } from '../../../components';
import { useBackupStatus } from '../hooks/useBackupStatus';

export function BackupStatusCard() {
  const { t } = useTranslation('encryption');
  const { hasBackup } = useBackupStatus();

  return (
    <HeroCard>
      {hasBackup ? (
        <ListRow
          compact
          icon={ShieldCheck}
          iconTone="success"
          title={t('backup.protectedTitle')}
        />
      ) : (
        <ListRow
          compact
          icon={ShieldAlert}
          iconTone="warning"
          title={t('backup.unprotectedTitle')}
        />
      )}
      <Text color="textMuted">
        {t(hasBackup ? 'backup.protectedMessage' : 'setup.warning')}
      </Text>
    </HeroCard>
  );
}
