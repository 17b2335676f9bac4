import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreenOverlay } from '../../../components';
import { AppLockContext } from '../../../hooks/useAppLockState';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAppLock } from '../hooks/useAppLock';
import { LockScreen } from '../screens/LockScreen';

/**
 * Hides `children` from the app switcher, and covers them while the app is locked.
 * They stay mounted, so that a call continues.
 */
export function AppLockGate({ children }) {
  const { t } = useTranslation('settings');
  const { appLock } = usePlatform();
  const { isLocked, requestUnlock } = useAppLock();

  useEffect(() => {
    appLock.hideFromAppSwitcher();
    return () => {
      appLock.showInAppSwitcher();
    };
  }, [appLock]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <AppLockContext value={{ isLocked, requestUnlock }}>
          {children}
        </AppLockContext>
      </View>
      {isLocked && (
        <FullScreenOverlay label={t('appLock.title')}>
          <LockScreen onUnlock={requestUnlock} />
        </FullScreenOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
