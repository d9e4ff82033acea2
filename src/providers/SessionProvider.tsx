import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { SessionManagerContext } from '@/hooks/useSession';
import type { SessionManager } from '@/services/auth/sessionManager';

import { InventoryProvider } from './InventoryProvider';

/** A request fails at once instead of waiting for the network, and its screen offers Retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface SessionProviderProps {
  sessionManager: SessionManager;
  children: ReactNode;
}

/** Provides the current account's data. `children` stay mounted when the account changes. */
export function SessionProvider({ sessionManager, children }: SessionProviderProps): ReactElement {
  const { api } = useServices();
  const { database, accountServices } = useStore(sessionManager.state);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => accountServices?.sync.start(), [accountServices]);

  useEffect(
    () => api.subscribeToSessionExpiry((userId) => void sessionManager.markSessionExpired(userId)),
    [api, sessionManager],
  );

  // The subscription runs before the render, so no screen shows the previous account's responses.
  useEffect(
    () =>
      sessionManager.state.subscribe((state, previousState) => {
        if (state.account !== previousState.account) queryClient.clear();
        else if (previousState.isExpired && !state.isExpired) void queryClient.invalidateQueries();
      }),
    [queryClient, sessionManager],
  );

  return (
    <SessionManagerContext value={sessionManager}>
      <QueryClientProvider client={queryClient}>
        <InventoryProvider store={database.store} repositories={database.repositories}>
          {children}
        </InventoryProvider>
      </QueryClientProvider>
    </SessionManagerContext>
  );
}
