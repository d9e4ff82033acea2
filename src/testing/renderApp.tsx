import { act, configure, userEvent, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { useSessionManager } from '@/hooks/useSession';
import type { SessionManager } from '@/services/auth/sessionManager';
import { dismissToast } from '@/ui/components';

import { seedDevice, type DeviceSeed } from './seedDevice';
import { createTestServices, type TestServices } from './createTestServices';

export const TEST_ACCOUNT = { id: 'test-user-id', email: 'sam@example.com' };

// `renderRouter` installs fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 5_000 });
beforeEach(dismissToast);

interface RenderAppOptions extends DeviceSeed {
  route?: string;
  /** Short for `account: TEST_ACCOUNT`. */
  signedIn?: boolean;
  services?: TestServices;
}

function SessionProbe({ onMount }: { onMount: (sessionManager: SessionManager) => void }) {
  const sessionManager = useSessionManager();
  useEffect(() => void onMount(sessionManager), [onMount, sessionManager]);
  return null;
}

/** Mounts the app on whatever `services` has stored, without waiting for it to load. */
export function mountApp(services: TestServices, route = '/', extraContent?: ReactNode) {
  return renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        {children}
        {extraContent}
      </AppProviders>
    ),
  });
}

async function startApp(services: TestServices, route?: string) {
  const onMount = jest.fn<void, [SessionManager]>();
  const view = mountApp(services, route, <SessionProbe onMount={onMount} />);
  await waitFor(() => expect(onMount).toHaveBeenCalled());
  const [sessionManager] = onMount.mock.calls[0]!;
  const findDialog = () => waitFor(services.dialogs.getOpenDialog);

  return {
    /** The database that was open at the start: `store`, `repositories` and `photoStore`. */
    ...sessionManager.state.getState().database,
    services,
    sessionManager,
    user: userEvent.setup(),
    findDialog,
    async pressDialogButton(label: string) {
      await findDialog();
      await act(async () => services.dialogs.pressButton(label));
    },
    unmount: view.unmount,
  };
}

/** Renders the real routes, store and repositories on a device in memory. */
export async function renderApp({
  route,
  signedIn = false,
  services = createTestServices(),
  ...seed
}: RenderAppOptions = {}) {
  await seedDevice(services, { account: signedIn ? TEST_ACCOUNT : undefined, ...seed });
  return startApp(services, route);
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Discards everything in memory and starts the app again on the same storage. */
export function restartApp(app: RenderedApp, route?: string) {
  app.unmount();
  return startApp(app.services, route);
}
