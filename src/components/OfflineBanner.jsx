import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Notice } from './Notice';

/** A notice that is rendered only while the device is offline. */
export function OfflineBanner() {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Notice role="status" tone="warning" icon={WifiOff} style={styles.banner}>
      {t('offline.banner')}
    </Notice>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
