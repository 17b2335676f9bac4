import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { usePlatform } from '../../../hooks/usePlatform';
import { useAppLock } from '../hooks/useAppLock';
import { LockScreen } from '../screens/LockScreen';

// The lock must cover open sheets, and iOS cannot present one Modal over a sibling Modal.
const TopmostOverlay = Platform.select({
  ios: FullWindowOverlay,
  default: Modal,
});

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
        {children}
      </View>
      {isLocked && (
        <TopmostOverlay aria-label={t('appLock.title')}>
          <LockScreen onUnlock={requestUnlock} />
        </TopmostOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
