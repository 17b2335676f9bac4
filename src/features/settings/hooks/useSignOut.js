import { Image } from 'expo-image';
import { useDispatch } from 'react-redux';

import { usePlatform } from '../../../hooks/usePlatform';
import { useStorage } from '../../../hooks/useStorage';
import { setAppLockEnabled } from '../../../store/preferencesSlice';
import { endSession, setSigningOut } from '../../../store/sessionSlice';
import { useRemoveDeviceKeys } from '../../encryption';
import { useCancelLocalReminders } from '../../notifications';

/**
 * Returns `signOut(endServerSession)`. It awaits the request that revokes the
 * token, then removes everything of the account from this phone. When the
 * request rejects, nothing is removed.
 */
export function useSignOut() {
  const dispatch = useDispatch();
  const { files } = usePlatform();
  const storage = useStorage();
  const removeDeviceKeys = useRemoveDeviceKeys();
  const cancelLocalReminders = useCancelLocalReminders();

  return async endServerSession => {
    dispatch(setSigningOut(true));
    try {
      await endServerSession();
      // One failed removal must not prevent the others.
      await Promise.allSettled([
        removeDeviceKeys(),
        cancelLocalReminders(),
        files.removeTemporaryFiles(),
        Image.clearDiskCache(),
        storage.clear(),
      ]);
      dispatch(setAppLockEnabled(false));
      await dispatch(endSession());
    } finally {
      dispatch(setSigningOut(false));
    }
  };
}
