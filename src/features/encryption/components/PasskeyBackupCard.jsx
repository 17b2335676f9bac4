import { useMutation } from '@tanstack/react-query';

import { ErrorNotice } from '../../../components';
import { generateUuid } from '../../../crypto/random';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccountKeys } from '../hooks/useAccountKeys';
import { useSaveBackup } from '../hooks/useSaveBackup';
import { createPasskeySecret } from '../utils/passkeySecret';
import { BackupMethodCard } from './BackupMethodCard';
import { ReauthenticationSheet } from './ReauthenticationSheet';

export function PasskeyBackupCard() {
  const { passkeys } = usePlatform();
  const { email, phone } = useCurrentUser();
  const { passkeyDomain } = useAccountKeys();
  const { saveBackup, sheetProps } = useSaveBackup({ method: 'passkey' });

  async function createPasskeyBackup() {
    const passkey = await createPasskeySecret({
      passkeys,
      domain: passkeyDomain,
      userName: email ?? phone,
    });
    if (passkey) {
      await saveBackup({ id: generateUuid(), ...passkey });
    }
  }

  const creation = useMutation({
    mutationFn: createPasskeyBackup,
    meta: { showsOwnError: true },
  });

  return (
    <>
      <BackupMethodCard
        method="passkey"
        isCreating={creation.isPending}
        onCreate={() => creation.mutate()}
      />
      <ErrorNotice error={creation.error} />
      <ReauthenticationSheet {...sheetProps} />
    </>
  );
}
