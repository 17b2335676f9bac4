import { useMemo } from 'react';

import { QueryBoundary, Screen, StartupIndicator } from '../../../components';
import { createKeyring } from '../../../crypto/keyring';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useAccountKeysQuery } from '../hooks/useAccountKeys';
import { useDeviceKeyPairs } from '../hooks/useDeviceKeyPairs';
import { useSetupProgress } from '../hooks/useSetupProgress';
import { KeyCreationScreen } from '../screens/KeyCreationScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { KeyringProvider } from './KeyringProvider';
import { RestoreStack } from './RestoreStack';
import { SetupStack } from './SetupStack';

/**
 * Shows setup or restore in place of `children` until this device holds the
 * account's current key. It never replaces a key unless the user resets it.
 */
export function EncryptionGate({ signOutButton, children }) {
  const accountKeysQuery = useAccountKeysQuery();
  const { keyPairs, hasKey } = useDeviceKeyPairs();
  const { isLoaded, setupKeyId } = useSetupProgress();
  const currentKeyId = accountKeysQuery.data?.currentKeyId;
  const hasCurrentKey = hasKey(currentKeyId);
  const keyring = useMemo(
    () => (hasCurrentKey ? createKeyring({ currentKeyId, keyPairs }) : null),
    [hasCurrentKey, currentKeyId, keyPairs],
  );

  useSocketEvent('keys.changed', () => accountKeysQuery.refetch());

  if (!keyPairs || !isLoaded) {
    return (
      <Screen scroll={false} offlineBanner={false}>
        <QueryBoundary query={accountKeysQuery} skeleton={<StartupIndicator />}>
          {() => <StartupIndicator />}
        </QueryBoundary>
      </Screen>
    );
  }
  if (!currentKeyId) {
    return <KeyCreationScreen signOutButton={signOutButton} />;
  }
  if (!keyring) {
    return (
      <RestoreStack
        renderOptionsScreen={screenProps => (
          <RestoreScreen {...screenProps} signOutButton={signOutButton} />
        )}
      />
    );
  }
  return (
    <KeyringProvider keyring={keyring}>
      {setupKeyId === currentKeyId ? <SetupStack /> : children}
    </KeyringProvider>
  );
}
