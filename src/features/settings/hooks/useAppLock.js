import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { usePlatform } from '../../../hooks/usePlatform';
import { selectPreferences } from '../../../store/preferencesSlice';

/** Long enough to pick a file or read a code in another app. */
export const LOCK_DELAY_MS = 60_000;

async function verifyOwner(appLock, promptMessage) {
  // Only the owner can remove the phone's passcode, and no prompt can succeed afterwards.
  return !(await appLock.isAvailable()) || appLock.authenticate(promptMessage);
}

/** Locks at start-up and after `LOCK_DELAY_MS` in the background, and prompts once per lock. */
export function useAppLock() {
  const { t } = useTranslation('settings');
  const { appLock } = usePlatform();
  const { appLockEnabled } = useSelector(selectPreferences);
  const [isLocked, setIsLocked] = useState(appLockEnabled);
  const promptMessage = t('appLock.prompt');

  const requestUnlock = useCallback(() => {
    Keyboard.dismiss();
    verifyOwner(appLock, promptMessage).then(
      isOwner => isOwner && setIsLocked(false),
    );
  }, [appLock, promptMessage]);

  useEffect(() => {
    if (isLocked) {
      requestUnlock();
    }
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    if (!appLockEnabled) {
      return undefined;
    }
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        backgroundedAt ??= Date.now();
      } else if (state === 'active' && backgroundedAt !== null) {
        // The absolute value also locks when the clock was set back.
        if (Math.abs(Date.now() - backgroundedAt) >= LOCK_DELAY_MS) {
          setIsLocked(true);
        }
        backgroundedAt = null;
      }
    });
    return () => subscription.remove();
  }, [appLockEnabled]);

  return { isLocked, requestUnlock };
}
