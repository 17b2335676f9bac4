import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import {
  callColors,
  COMPACT_MAX_FONT_SCALE,
  spacing,
  useTheme,
} from '../../../theme';

const SIZE = 184;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const REFRESH_INTERVAL_MS = 250;

/** Counts down the seconds in which the lawyer can accept the instant request `consultation`. */
export function CountdownRing({ consultation, caption }) {
  const { colors } = useTheme();
  const now = useServerNow(REFRESH_INTERVAL_MS);
  const deadlineMs = Date.parse(consultation.confirmationDeadline);
  const totalMs = deadlineMs - Date.parse(consultation.timeline.at(-1).at);
  const remainingMs = Math.min(Math.max(deadlineMs - now, 0), totalMs);

  return (
    <View accessible role="timer" style={styles.ring}>
      <View aria-hidden style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={callColors.control} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / totalMs)}
          />
        </Svg>
      </View>
      <Text variant="display" tabular>
        {Math.round(remainingMs / 1000)}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  arc: {
    position: 'absolute',
    top: 0,
    left: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
