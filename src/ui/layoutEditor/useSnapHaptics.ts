import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** On a fine grid an area snaps on every frame, which would feel like a vibration. */
const MIN_TICK_INTERVAL_MS = 50;

/** Returns a worklet that plays a haptic tick. */
export function useSnapHaptics(): () => void {
  const lastTickTime = useSharedValue(0);
  return useCallback(() => {
    'worklet';
    const currentTime = Date.now();
    if (currentTime - lastTickTime.get() < MIN_TICK_INTERVAL_MS) return;
    lastTickTime.set(currentTime);
    scheduleOnRN(selectionAsync);
  }, [lastTickTime]);
}
