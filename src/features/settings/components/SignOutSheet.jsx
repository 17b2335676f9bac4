import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStorage } from '../../../hooks/useStorage';
import { revokeCurrentToken } from '../../auth';
import { useBackupStatus } from '../../encryption';
import { countUnsentMessages } from '../../messaging';
import { useSignOut } from '../hooks/useSignOut';

/** Sign-out works offline too. The token then stays in the device list until it expires. */
function tryRevokeCurrentToken() {
  return revokeCurrentToken().catch(() => {});
}

/** Warns about a missing backup only when `onSetUpBackup` offers a way to make one. */
export function SignOutSheet({ visible, onClose, onSetUpBackup }) {
  const { t } = useTranslation('settings');
  const { role } = useCurrentUser();
  const { hasBackup } = useBackupStatus();
  const storage = useStorage();
  const signOut = useSignOut();
  const mutation = useMutation({
    mutationFn: () => signOut(tryRevokeCurrentToken),
  });
  const unsentCountQuery = useQuery({
    queryKey: ['unsentMessageCount'],
    queryFn: () => countUnsentMessages(storage),
    enabled: visible,
    networkMode: 'always',
    meta: { persist: false },
  });
  const unsentCount = unsentCountQuery.data ?? 0;
  const willLoseKey =
    Boolean(onSetUpBackup) && role !== 'verifier' && !hasBackup;
  const willLoseData = willLoseKey || unsentCount > 0;

  function setUpBackup() {
    onClose();
    onSetUpBackup();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('signOut.question')}
      message={
        role === 'verifier'
          ? t('signOut.verifierMessage')
          : t('signOut.message')
      }
      confirmLabel={
        willLoseData ? t('signOut.confirmAnyway') : t('signOut.title')
      }
      confirmDisabled={unsentCountQuery.isFetching}
      destructive={willLoseData}
      loading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
    >
      {willLoseKey && (
        <Notice
          tone="danger"
          title={t('signOut.noBackupTitle')}
          action={{ label: t('signOut.setUpBackup'), onPress: setUpBackup }}
        >
          {t('signOut.noBackup')}
        </Notice>
      )}
      {unsentCount > 0 && (
        <Notice tone="warning">
          {t('signOut.unsent', { count: unsentCount })}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
