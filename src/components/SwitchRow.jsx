import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

/** A `ListRow` that acts as one switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} dimmed={rowProps.disabled} />}
      chevron={false}
      {...rowProps}
    />
  );
}
