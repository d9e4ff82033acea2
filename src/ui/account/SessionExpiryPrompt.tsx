import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSessionManager } from '@/hooks/useSession';
import { routes } from '@/ui/navigation/routes';

/** Opens sign-in once when the session expires, above whatever the user is working on. */
export function SessionExpiryPrompt(): null {
  const sessionManager = useSessionManager();

  useEffect(
    () =>
      sessionManager.state.subscribe((state, previousState) => {
        if (state.isExpired && !previousState.isExpired) router.navigate(routes.signIn());
      }),
    [sessionManager],
  );

  return null;
}
