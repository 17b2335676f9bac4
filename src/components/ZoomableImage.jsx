import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from './useZoomGesture';

/** An image that fills its parent and zooms by pinch or double tap. It is never cached on disk. */
export function ZoomableImage({ uri, label, ...imageProps }) {
  const { gesture, onLayout, zoomStyle } = useZoomGesture();

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.fill}
            {...imageProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
