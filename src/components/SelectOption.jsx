import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One row of a `SelectSheet`. */
export function SelectOption({ option, selected, multiple, onPress }) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={selected}
      disabled={option.disabled}
      onPress={onPress}
      style={styles.option}
    >
      {option.icon && (
        <IconTile icon={option.icon} tone={selected ? 'accent' : 'neutral'} />
      )}
      <Column gap="none" flex={1}>
        <Text variant="subtitle" weight={selected ? 'semiBold' : 'medium'}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color="textMuted">
            {option.description}
          </Text>
        ) : null}
      </Column>
      <SelectionIndicator checked={selected} round={!multiple} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
