import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, HeroBackground, Text } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { radii, spacing, themes } from '../../../theme';

export function TransferCodeScanner({ onScan }) {
  const { t } = useTranslation('encryption');
  const { QrScanner } = usePlatform();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  if (isPermissionDenied) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('send.cameraDeniedTitle')}
        message={t('send.cameraDeniedMessage')}
        action={{
          label: t('common:openSettings'),
          onPress: () => openSettings(),
        }}
      >
        <Button
          variant="ghost"
          label={t('common:retry')}
          onPress={() => setIsPermissionDenied(false)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Text color="textMuted">{t('send.message')}</Text>
      <HeroBackground style={styles.viewfinder}>
        <QrScanner
          onScan={onScan}
          onPermissionDenied={() => setIsPermissionDenied(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </HeroBackground>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  frame: {
    flex: 1,
    margin: spacing.xxxl,
    borderWidth: 2,
    borderColor: themes.dark.colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
