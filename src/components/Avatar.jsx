import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '../api/client';
import { gradients, motion, radii, ThemeProvider, useStyles } from '../theme';
import { getInitials } from './getInitials';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A person's photo over their initials, which show until it loads or if it fails. It is decorative:
 * the name and the online status must also appear as text. `photoUrl` is relative to the API's address.
 */
export function Avatar({ name, photoUrl, size = 48, online = false }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LinearGradient
        colors={gradients.avatar}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.circle}
      >
        <ThemeProvider mode="dark">
          {name ? (
            <Text
              weight="semiBold"
              color="accentText"
              allowFontScaling={false}
              style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
            >
              {getInitials(name)}
            </Text>
          ) : (
            <Icon icon={User} size={size * 0.45} color="accentText" />
          )}
        </ThemeProvider>
        {photoUrl ? (
          <Image
            alt=""
            source={resolveApiUrl(photoUrl)}
            recyclingKey={photoUrl}
            transition={motion.fadeInMs}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </LinearGradient>
      {online && <View style={styles.dot} />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
    dot: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: '24%',
      minWidth: 14,
      aspectRatio: 1,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.pill,
      backgroundColor: colors.online,
    },
  });
