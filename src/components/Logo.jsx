import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet } from 'react-native';

import { themes } from '../theme';
import { HeroBackground } from './HeroBackground';
import { Icon } from './Icon';

/** The app's mark: gold scales on a navy tile. Another `icon` makes a screen's emblem. */
export function Logo({ size = 40, icon = Scale }) {
  return (
    <HeroBackground
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon icon={icon} size={size * 0.55} color="accent" />
    </HeroBackground>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: themes.dark.colors.border,
    overflow: 'hidden',
  },
});
