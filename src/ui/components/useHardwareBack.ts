import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is focused, Android's Back calls `onBack`, if given, instead of navigating. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  // The newest subscription handles the press, so a new `onBack` must not subscribe again.
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
