import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double tap. `onLayout` goes on the viewport, and `zoomStyle` on its content. */
export function useZoomGesture() {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const requestedOffset = useSharedValue({ x: 0, y: 0 });
  // The content never moves so far that it uncovers the viewport.
  const offset = useDerivedValue(() => {
    const maxX = (viewport.get().width * (scale.get() - 1)) / 2;
    const maxY = (viewport.get().height * (scale.get() - 1)) / 2;
    const { x, y } = requestedOffset.get();
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = offset.get();
      requestedOffset.set({ x: x + changeX, y: y + changeY });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    onLayout: event => {
      const { width, height } = event.nativeEvent.layout;
      viewport.set({ width, height });
    },
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offset.get().x },
        { translateY: offset.get().y },
        { scale: scale.get() },
      ],
    })),
  };
}
