import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Screen, Spinner } from '../../../components';
import { useCreateKey } from '../hooks/useCreateKey';

/** Creates the account's first key pair when it mounts. */
export function KeyCreationScreen({ signOutButton }) {
  const { t } = useTranslation('encryption');
  const { mutate: createKey, error } = useMutation({
    mutationFn: useCreateKey(),
    meta: { showsOwnError: true },
  });

  useEffect(() => createKey(), [createKey]);

  return (
    <Screen plainFooter footer={error && signOutButton} offlineBanner={false}>
      {error ? (
        <ErrorState
          title={t('setup.failedTitle')}
          error={error}
          onRetry={createKey}
        />
      ) : (
        <EmptyState
          icon={KeyRound}
          title={t('setup.creatingTitle')}
          message={t('setup.creatingMessage')}
        >
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
}
