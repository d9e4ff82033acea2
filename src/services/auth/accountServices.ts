import type { AccountApi } from '@/services/api/apiClient';
import type { BillingService } from '@/services/billing/billingService';
import type { Services } from '@/services/services';

import type { Account } from './storedSession';

/** The services that exist only while an account is signed in. */
export interface AccountServices {
  api: AccountApi;
  billing: BillingService;
}

export function createAccountServices(services: Services, account: Account): AccountServices {
  const api = services.api.getAccountApi(account.id);
  return { api, billing: services.createBillingService(api) };
}
