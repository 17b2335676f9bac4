import { StyleSheet } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  tones,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A short status in the colours of `tone`. It keeps its own width in a row and in a column. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  tabular = false,
  style,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <Row style={[styles.container, style]} {...viewProps}>
      <Row
        gap="xs"
        style={[styles.badge, { backgroundColor: colors[background] }]}
      >
        {icon && (
          <Icon icon={icon} size={13} strokeWidth={2} color={foreground} />
        )}
        <Text
          variant="badge"
          color={foreground}
          tabular={tabular}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.notice,
  },
});
