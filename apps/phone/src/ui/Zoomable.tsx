import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the content's edge from being dragged inside the screen. */
function withinEdges(offset: number, side: number, scale: number): number {
  'worklet';
  const overhang = (side * (scale - 1)) / 2;
  return clamp(offset, -overhang, overhang);
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  });
  const drag = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      x.set(withinEdges(x.get() + changeX, width, scale.get()));
      y.set(withinEdges(y.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinEdges(x.get(), width, scale.get()) },
      { translateY: withinEdges(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  // On Android a modal lies outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.content}>
          <Animated.View style={[styles.content, zoom]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
