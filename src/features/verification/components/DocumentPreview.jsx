import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../../../theme';

/** A frame with the uncached image `uri`, or with `children` while there is none. */
export function DocumentPreview({ uri, aspectRatio, children }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden={Boolean(uri)} style={[styles.frame, { aspectRatio }]}>
      {uri ? (
        <Image
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        children
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
      overflow: 'hidden',
    },
  });
