import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { commonText } from '@/i18n/common';
import { goBack } from '@/ui/navigation/goBack';

interface DiscardGuard {
  /** Leaves the screen after a save. `navigate` defaults to going back. */
  closeWithoutAsking: (navigate?: () => void) => void;
}

/** While `isDirty`, asks before Cancel, a dismiss gesture or Android's Back closes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void }>();

  usePreventRemove(isDirty && !pendingExit, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: commonText.discardTitle,
      message: commonText.discardMessage,
      confirmLabel: commonText.discard,
      cancelLabel: commonText.keepEditing,
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // The effect runs after the guard is lifted, and never for a screen that has already closed.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  const closeWithoutAsking = useCallback((navigate: () => void = goBack) => {
    setPendingExit((currentExit) => currentExit ?? { navigate });
  }, []);

  return { closeWithoutAsking };
}
