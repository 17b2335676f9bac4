import { StyleSheet } from 'react-native';

import { radii, spacing, tones, useTheme } from '../theme';
import { Button } from './Button';
import { Column } from './Column';
import { FirstLineIcon } from './FirstLineIcon';
import { Row } from './Row';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

/** An inline message. `title` is its bold first sentence; `action` holds the props of a `Button`. */
export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  action,
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'danger';

  return (
    <Row
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
      {...viewProps}
    >
      <FirstLineIcon
        variant="caption"
        icon={icon}
        size={18}
        color={foreground}
      />
      <Column gap="sm" flex={1}>
        <Text
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'polite' : undefined}
          variant="caption"
          color={foreground}
        >
          {title ? (
            <Text variant="caption" weight="semiBold" color={foreground}>
              {title}{' '}
            </Text>
          ) : null}
          {children}
        </Text>
        {action && (
          <Button
            variant="surface"
            size="small"
            style={styles.action}
            {...action}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.notice,
  },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
