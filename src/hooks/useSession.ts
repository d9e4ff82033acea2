import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from '@/services/auth/sessionManager';

import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);
SessionManagerContext.displayName = 'SessionManagerContext';

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

/** `account` and `accountServices` are undefined while the user is signed out. */
export function useSession(): SessionState {
  return useStore(useSessionManager().state);
}
