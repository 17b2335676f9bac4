import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';
import { Icon } from './Icon';

const RINGS = [
  { scale: 1, strokeOpacity: 0.25 },
  { scale: 0.77, strokeOpacity: 0.5 },
  { scale: 0.54, strokeOpacity: 0.9 },
];

/** The app's illustration: three gold rings around an `icon`, or around `children` such as an avatar. */
export function Rings({ icon, size = 200, children }) {
  const { colors } = useTheme();
  const center = size / 2;

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {RINGS.map(({ scale, strokeOpacity }) => (
            <Circle
              key={scale}
              cx={center}
              cy={center}
              r={center * scale - 1}
              fill={colors.accent}
              fillOpacity={0.05}
              stroke={colors.accent}
              strokeOpacity={strokeOpacity}
            />
          ))}
        </Svg>
      </View>
      {icon ? (
        <Icon icon={icon} size={size * 0.22} color="accentText" />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
