import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  children: ReactNode;
  /** Called for a horizontal swipe while not zoomed: 1 for next, -1 for previous. */
  onSwipe: (offset: number) => void;
}

/** Keeps the scaled content covering a viewport of `length`. */
function clampTranslation(
  translation: number,
  length: number,
  scale: number,
): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(translation, -limit, limit);
}

/** Pinch or double-tap to zoom; drag to pan. */
export function ZoomView({ children, onSwipe }: ZoomViewProps): ReactElement {
  const scale = useSharedValue(1);
  const translation = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      const { x, y } = translation.get();
      translation.set({
        x: clampTranslation(x + changeX, size.get().width, scale.get()),
        y: clampTranslation(y + changeY, size.get().height, scale.get()),
      });
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clampTranslation(
          translation.get().x,
          size.get().width,
          scale.get(),
        ),
      },
      {
        translateY: clampTranslation(
          translation.get().y,
          size.get().height,
          scale.get(),
        ),
      },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
