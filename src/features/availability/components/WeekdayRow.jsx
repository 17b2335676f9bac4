import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, Row, Text, Touchable } from '../../../components';
import { radii, sizes, spacing, useStyles } from '../../../theme';
import { formatHours } from '../utils/blocks';

const WEEKDAY_WIDTH = 40;

export function WeekdayRow({ names, blocks, disabled, onAdd, onEdit }) {
  const { t } = useTranslation('availability');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <Row gap="xs" style={styles.row}>
      <Text
        aria-label={names.long}
        weight="semiBold"
        style={{ minWidth: WEEKDAY_WIDTH * fontScale }}
      >
        {names.short}
      </Text>
      <View style={styles.blocks}>
        {blocks.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t('hours.unavailable')}
          </Text>
        )}
        {blocks.map(block => (
          <Touchable
            key={formatHours(block)}
            aria-label={t('hours.edit', {
              day: names.long,
              hours: formatHours(block),
            })}
            disabled={disabled}
            onPress={() => onEdit(block)}
            style={styles.touchTarget}
          >
            <View style={styles.block}>
              <Text variant="caption" weight="medium">
                {formatHours(block)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <IconButton
        variant="ghost"
        icon={Plus}
        label={t('hours.add', { day: names.long })}
        disabled={disabled}
        onPress={onAdd}
      />
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { paddingVertical: spacing.sm, marginRight: -spacing.md },
    blocks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
    // The hours stay readable while editing is disabled.
    touchTarget: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.xxs,
      opacity: 1,
    },
    block: {
      padding: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
  });
