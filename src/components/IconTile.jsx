import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a rounded square in the colours of `tone`. */
export function IconTile({ icon, tone = 'accent', size = sizes.iconTile }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
