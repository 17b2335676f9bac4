import { StyleSheet } from 'react-native';

import { radii, spacing, tones, useStyles } from '../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

/** The card that `showToast` displays. */
export function Toast({ message, description, tone, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable role="alert" onPress={onPress} style={styles.toast}>
      <Icon icon={TONE_ICONS[tone]} color={tones[tone].foreground} />
      <Column gap="none" flex={1}>
        <Text variant="label">{message}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.gutter,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
  });
