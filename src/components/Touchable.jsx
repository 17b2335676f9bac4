import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../theme';

/** The base of every control: a `Pressable` with a role, and pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
