import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

const PAN_THRESHOLD: [number, number] = [-10, 10];

interface DragGesture {
  /** Restricted to vertical movement, so that row swipes and the system's back swipe still activate. */
  panGesture: PanGesture;
  /** Set on the UI thread, so it is current even when the JavaScript thread receives a press late. */
  hasTouchEnded: SharedValue<boolean>;
}

export function useDragGesture(): DragGesture {
  const hasTouchEnded = useSharedValue(false);
  // The list replaces onBegin and onFinalize with its own callbacks, but not the touch callbacks.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('day-drag')
        .activeOffsetY(PAN_THRESHOLD)
        .failOffsetX(PAN_THRESHOLD)
        .onTouchesDown(() => {
          'worklet';
          hasTouchEnded.set(false);
        })
        .onTouchesUp(() => {
          'worklet';
          hasTouchEnded.set(true);
        })
        .onTouchesCancelled(() => {
          'worklet';
          hasTouchEnded.set(true);
        }),
    [hasTouchEnded],
  );
  return { panGesture, hasTouchEnded };
}
