import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { commonText } from '@/i18n/common';
import { goBack } from '@/ui/navigation/goBack';

interface DiscardGuard {
  /**
   * Closes the screen after a save, by going back unless `navigate` is given. Resolves once the
   * screen has unmounted, so a save action that awaits it cannot run a second time.
   */
  closeWithoutAsking: (navigate?: () => void) => Promise<void>;
}

interface PendingExit {
  navigate: () => void;
  resolve: () => void;
}

/** Asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { dialogs } = useServices();
  return () =>
    dialogs.confirm({
      title: commonText.discardTitle,
      message: commonText.discardMessage,
      confirmLabel: commonText.discard,
      cancelLabel: commonText.keepEditing,
      isDestructive: true,
    });
}

/** While `isDirty`, asks before Cancel, a dismiss gesture or Android's Back closes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [pendingExit, setPendingExit] = useState<PendingExit>();

  usePreventRemove(isDirty && !pendingExit, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // The effect runs after the guard is lifted, and never for a screen that has already closed.
  useEffect(() => {
    pendingExit?.navigate();
    return pendingExit?.resolve;
  }, [pendingExit]);

  const closeWithoutAsking = useCallback(
    (navigate: () => void = goBack) =>
      new Promise<void>((resolve) => setPendingExit({ navigate, resolve })),
    [],
  );

  return { closeWithoutAsking };
}
