import { useNavigation } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import {
  callColors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  ThemeProvider,
} from '../../../theme';
import { useCounterpart } from '../../consultations';
import { useElapsedTime } from '../hooks/useElapsedTime';
import { useStoreState } from '../hooks/useStoreState';

export const ONGOING_CALL_BAR_HEIGHT = sizes.touchTarget + spacing.sm;

/** Floats above every other screen during a call, and returns to it. */
export function OngoingCallBar({ consultation, session }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { name } = useCounterpart(consultation);
  const { status, connectedAt } = useStoreState(session);
  const { isMuted } = useStoreState(session.localMedia);
  const elapsedTime = useElapsedTime(connectedAt);

  return (
    <ThemeProvider mode="dark">
      <Touchable
        aria-label={t('bar.returnToCall')}
        onPress={() =>
          navigation.navigate('Call', { consultationId: consultation.id })
        }
        style={[styles.bar, { top: insets.top + spacing.sm }]}
      >
        <Icon
          icon={isMuted ? MicOff : CONSULTATION_TYPE_ICONS[consultation.type]}
          size={18}
        />
        <Text
          variant="label"
          weight="semiBold"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant="label"
          tabular
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {status === 'connected' ? elapsedTime : t(`status.${status}`)}
        </Text>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: callColors.accept,
  },
  name: { flex: 1 },
});
