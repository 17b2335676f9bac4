import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SelectionIndicator } from './SelectionIndicator';
import { Spinner } from './Spinner';

/** A card that leads somewhere or, when `selected` is a boolean, a radio button in a group of cards. */
export function OptionCard({
  icon,
  iconTone = 'accent',
  title,
  subtitle,
  selected,
  loading = false,
  disabled = false,
  ...cardProps
}) {
  const isRadio = selected !== undefined;
  const indicator = isRadio ? (
    <SelectionIndicator round checked={selected} />
  ) : (
    <Icon icon={ChevronRight} color="textMuted" />
  );

  return (
    <Card
      role={isRadio ? 'radio' : 'button'}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={selected}
      aria-busy={loading}
      highlighted={selected}
      disabled={disabled || loading}
      style={[styles.card, disabled && styles.disabled]}
      {...cardProps}
    >
      <ListRow
        compact
        icon={icon}
        iconTone={iconTone}
        title={title}
        subtitle={subtitle}
        disabled={disabled}
        trailing={loading ? <Spinner aria-hidden /> : !disabled && indicator}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { opacity: 1 },
  disabled: { backgroundColor: 'transparent' },
});
