import { act } from '@testing-library/react-native';

import type { ApiClient } from '@/services/api/apiClient';
import type { User } from '@/services/api/apiTypes';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import type { DeviceSeed } from './seedDevice';

/** Renders the app, signed in to the fake server as `account`, and awaits its first sync. */
export async function renderSyncedApp(
  server: { createApiClient: () => ApiClient },
  account: User,
  options: DeviceSeed & { route?: string } = {},
) {
  const services = createTestServices(server.createApiClient());
  const app = await renderApp({ ...options, account, plan: account.plan, services });
  const accountServices = app.sessionManager.state.getState().accountServices!;
  const syncNow = () => act(accountServices.sync.engine.syncNow);
  await syncNow();
  return { ...app, ...accountServices, syncNow };
}
