import { useTranslation } from 'react-i18next';

import { CodedError } from '../../../api/errors';
import { showToast } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccountKeys } from './useAccountKeys';
import { useDeviceKeyPairs } from './useDeviceKeyPairs';

/**
 * Returns an async function that saves decrypted key pairs on this device. It
 * rejects when none is new, or when the current key is still missing afterwards.
 */
export function useRestoreKeyPairs() {
  const { t } = useTranslation('encryption');
  const { haptics } = usePlatform();
  const { currentKeyId } = useAccountKeys();
  const { hasKey, addKeyPairs } = useDeviceKeyPairs();

  return async restoredKeyPairs => {
    const newKeyPairs = restoredKeyPairs.filter(({ id }) => !hasKey(id));
    await addKeyPairs(newKeyPairs);
    if (
      !hasKey(currentKeyId) &&
      !newKeyPairs.some(({ id }) => id === currentKeyId)
    ) {
      throw new CodedError(
        'earlier_key_only',
        `The restored keys do not include currentKeyId=${currentKeyId}`,
      );
    }
    if (newKeyPairs.length === 0) {
      throw new CodedError(
        'key_already_restored',
        'The device already holds every restored key',
      );
    }
    haptics.notifySuccess();
    showToast(t('restore.restored'));
  };
}
