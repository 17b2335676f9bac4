import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FadeIn, Icon, Rings, Text } from '../../../components';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  useStyles,
} from '../../../theme';

const MAX_RINGS_SIZE = 230;
const RINGS_TO_WINDOW_HEIGHT_RATIO = 0.26;
const FEATURES = [
  { name: 'verified', icon: BadgeCheck, position: { top: '2%', left: 0 } },
  { name: 'encrypted', icon: Lock, position: { top: '38%', right: 0 } },
  { name: 'noCommission', icon: Wallet, position: { bottom: 0, left: '7%' } },
];

export function WelcomeIllustration() {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();

  return (
    <View style={styles.container}>
      <Rings
        icon={Scale}
        size={Math.min(MAX_RINGS_SIZE, height * RINGS_TO_WINDOW_HEIGHT_RATIO)}
      />
      {FEATURES.map(({ name, icon, position }, index) => (
        <FadeIn key={name} index={index} style={[styles.feature, position]}>
          <Icon icon={icon} size={16} color="accent" />
          <Text
            variant="caption"
            weight="medium"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`welcome.features.${name}`)}
          </Text>
        </FadeIn>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { width: '100%', maxWidth: 360, margin: 'auto' },
    feature: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs + spacing.xxs,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
