import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme';
import { Column } from './Column';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useLayoutSize } from './useLayoutSize';

/** Labelled values side by side, or in rows with large text. Each of `items` is `{ label, value, icon?, muted? }`. */
export function StatRow({ items }) {
  const { isStacked } = useLayoutSize();

  if (isStacked) {
    return (
      <Column gap="sm">
        {items.map(({ label, value }) => (
          <Row key={label} accessible wrap gap="xs">
            <Text color="textMuted">{label}</Text>
            <Text weight="medium" style={styles.stackedValue}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
    );
  }

  return (
    <Row gap="sm" align="stretch">
      {items.map(({ label, value, icon, muted }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider vertical />}
          <Column gap="xxs" style={styles.item}>
            <Row gap="xs">
              {icon && <Icon icon={icon} size={14} color="textMuted" />}
              <Text
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Row>
            <Text
              weight={muted ? 'regular' : 'semiBold'}
              color={muted ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {value}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, flexShrink: 1, minWidth: '22%' },
  stackedValue: { marginLeft: 'auto' },
});
