import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

/** A switch with no visible text. `label` is required: it is the accessible name. */
export function Switch({ label, value, onValueChange, ...touchableProps }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.control}
      {...touchableProps}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
