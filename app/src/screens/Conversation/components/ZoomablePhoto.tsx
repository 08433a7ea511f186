import { Image, StyleSheet } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** Pinch or tap twice to zoom, then drag. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const zoom = useSharedValue(1);
  const frame = useSharedValue({ width: 1, height: 1 });
  // From -1 to 1: how far it is dragged towards either edge, so no zoom can push it out of view.
  const drag = useSharedValue({ x: 0, y: 0 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      zoom.value = clamp(zoom.value * scaleChange, 1, MAX_ZOOM);
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const slack = (zoom.value - 1) / 2;
      if (slack <= 0) return;
      drag.value = {
        x: clamp(drag.value.x + changeX / (frame.value.width * slack), -1, 1),
        y: clamp(drag.value.y + changeY / (frame.value.height * slack), -1, 1),
      };
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      zoom.value = withTiming(zoom.value > 1 ? 1 : TAP_ZOOM);
    },
  });
  const zoomed = useAnimatedStyle(() => {
    const slack = (zoom.value - 1) / 2;
    const translateX = drag.value.x * frame.value.width * slack;
    const translateY = drag.value.y * frame.value.height * slack;
    return { transform: [{ translateX }, { translateY }, { scale: zoom.value }] };
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <Animated.View
        style={[StyleSheet.absoluteFill, zoomed]}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </GestureDetector>
  );
}
