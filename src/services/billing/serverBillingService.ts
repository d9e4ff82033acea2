import type { AccountApi } from '@/services/api/apiClient';

import type { BillingService, Entitlement } from './billingService';

/** Billing without an app store: the entitlement is the plan that the server has on record. */
export function createServerBillingService(api: Pick<AccountApi, 'getAccount'>): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    const { plan } = await api.getAccount();
    return { plan };
  }

  return {
    getEntitlement,
    purchase: async () => ({ status: 'unavailable' }),
    restore: getEntitlement,
  };
}
