import type { AccountApi } from '@/services/api/apiClient';
import type { BillingService } from '@/services/billing/billingService';
import type { Services } from '@/services/services';
import { createSyncServices, type SyncServices, type SyncTrigger } from '@/services/sync';

import type { LocalDatabase } from './localDatabase';
import type { Account } from './storedSession';

/** The services that exist only while an account is signed in. */
export interface AccountServices {
  api: AccountApi;
  billing: BillingService;
  sync: SyncServices;
}

function listSyncTriggers({ deviceEvents }: Services): SyncTrigger[] {
  return [
    (onTrigger) => deviceEvents.subscribeToNetwork((isOnline) => isOnline && onTrigger()),
    (onTrigger) => deviceEvents.subscribeToForeground((isActive) => isActive && onTrigger()),
  ];
}

export function createAccountServices(
  services: Services,
  account: Account,
  database: LocalDatabase,
): AccountServices {
  const api = services.api.getAccountApi(account.id);
  return {
    api,
    billing: services.createBillingService(api),
    sync: createSyncServices({
      ...database,
      userId: account.id,
      api,
      fileStore: services.fileStore,
      createId: services.random.createId,
      getCurrentDate: () => new Date(),
      triggers: listSyncTriggers(services),
    }),
  };
}
