import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { ListCard, Section } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useBackupStatus } from '../../encryption';
import { AppLockRow } from './AppLockRow';
import { NavigationRow } from './NavigationRow';

export function SecuritySection() {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  const { hasBackup, methods } = useBackupStatus();
  const methodNames = methods.map(method => t(`backup.methods.${method}`));

  return (
    <Section label={t('sections.security')}>
      <ListCard>
        {role !== 'verifier' && (
          <NavigationRow
            icon={hasBackup ? ShieldCheck : ShieldAlert}
            iconTone={hasBackup ? 'success' : 'warning'}
            title={t('backup.title')}
            subtitle={
              hasBackup
                ? [t('backup.on'), ...methodNames].join(' · ')
                : t('backup.off')
            }
            screen="EncryptionBackup"
          />
        )}
        <AppLockRow />
        <NavigationRow
          icon={Lock}
          title={t('password.title')}
          screen="ChangePassword"
        />
        <NavigationRow
          icon={Smartphone}
          title={t('devices.title')}
          screen="Devices"
        />
      </ListCard>
    </Section>
  );
}
