import { useNavigation } from 'expo-router';

import { usePreferences } from '@/hooks/usePreferences';
import { useSessionManager } from '@/hooks/useSession';
import { signInText } from '@/i18n/account';
import type { Session } from '@/services/api/apiTypes';
import { showToast } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';

import { useInventoryMoveOffer } from './useInventoryMoveOffer';

/** Returns a function that switches to the session's account and closes the sign-in screen. */
export function useCompleteSignIn(): (session: Session) => Promise<void> {
  const sessionManager = useSessionManager();
  const { savePreferences } = usePreferences();
  const offerInventoryMove = useInventoryMoveOffer();
  const navigation = useNavigation();

  return async (session) => {
    await savePreferences({ hasCompletedWelcome: true });
    await sessionManager.signIn(session);
    showToast({ message: signInText.describeSignedIn(session.user.email) });
    await offerInventoryMove(session.user.email);
    // The user can close the screen while the request is running.
    if (navigation.isFocused()) goBack();
  };
}
