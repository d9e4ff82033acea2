import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
/** A release counts as the position that its velocity would reach after this time. */
const PROJECTION_SECONDS = 0.15;

/** Returns whether a released drag went far or fast enough downward to dismiss its view. */
export function shouldDismiss(translationY: number, velocityY: number): boolean {
  'worklet';
  return translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE;
}

interface DismissGesture {
  gesture: PanGesture;
  translationY: SharedValue<number>;
}

/** Tracks a downward drag, which may end in `onDismiss`. */
export function useDismissGesture(onDismiss: () => void): DismissGesture {
  const translationY = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(ACTIVATION_DISTANCE)
        .onUpdate((event) => translationY.set(Math.max(0, event.translationY)))
        .onEnd((event, isSuccessful) => {
          if (isSuccessful && shouldDismiss(event.translationY, event.velocityY)) {
            scheduleOnRN(onDismiss);
          }
          // Also after `onDismiss`, which may ask for confirmation and leave the view mounted.
          translationY.set(withTiming(0));
        }),
    [translationY, onDismiss],
  );
  return { gesture, translationY };
}
