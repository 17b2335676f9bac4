import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  ButtonRow,
  Card,
  ListRow,
  OptionCard,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { BACKUP_METHOD_ICONS } from '../utils/backupMethods';
import { RemoveBackupSheet } from './RemoveBackupSheet';

/** Offers to add the backup of `method`, or to replace or remove it. `onCreate` starts a new one. */
export function BackupMethodCard({ method, onCreate, isCreating = false }) {
  const { t } = useTranslation('encryption');
  const { formatFullDate } = useFormatters();
  const isOnline = useIsOnline();
  const removalSheet = useSheet();
  const backup = useBackupStatus().backups.find(item => item.method === method);

  return (
    <>
      {backup ? (
        <Card>
          <ListRow
            compact
            icon={BACKUP_METHOD_ICONS[method]}
            iconTone="accent"
            title={t(`methods.${method}.name`)}
            subtitle={t('backup.createdAt', {
              date: formatFullDate(backup.createdAt),
            })}
            trailing={
              <Badge tone="success" icon={Check} label={t('backup.active')} />
            }
          />
          <ButtonRow>
            <Button
              variant="secondary"
              size="small"
              label={t('backup.replace')}
              aria-label={t(`methods.${method}.replace`)}
              loading={isCreating}
              disabled={!isOnline}
              onPress={onCreate}
            />
            <Button
              variant="dangerOutline"
              size="small"
              label={t('common:remove')}
              aria-label={t(`methods.${method}.remove`)}
              disabled={!isOnline}
              onPress={removalSheet.open}
            />
          </ButtonRow>
        </Card>
      ) : (
        <OptionCard
          icon={BACKUP_METHOD_ICONS[method]}
          title={t(`methods.${method}.add`)}
          subtitle={t(
            isOnline ? `methods.${method}.hint` : 'common:offline.action',
          )}
          loading={isCreating}
          disabled={!isOnline}
          onPress={onCreate}
        />
      )}
      <RemoveBackupSheet
        {...removalSheet.props}
        method={method}
        backupId={backup?.id}
      />
    </>
  );
}
