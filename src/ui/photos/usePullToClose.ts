import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GalleryProps } from 'react-native-zoom-toolkit';

import { shouldDismiss } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';

/** Returns the worklet that closes the screen when the photo is pulled down and released. */
export function usePullToClose(): GalleryProps['onVerticalPull'] {
  // The gallery reports `released` on every frame of its return animation.
  const isClosing = useSharedValue(false);
  return ({ released, translateY, velocityY }) => {
    'worklet';
    if (!released || isClosing.get() || !shouldDismiss(translateY, velocityY)) return;
    isClosing.set(true);
    scheduleOnRN(goBack);
  };
}
