import type { AccountApi } from '@/services/api/apiClient';
import type { BillingService, Entitlement } from '@/services/billing/billingService';
import { createServerBillingService } from '@/services/billing/serverBillingService';

export interface BillingSwitches {
  /** The user closes the payment sheet. */
  cancelled: boolean;
  /** Every call rejects. */
  unreachable: boolean;
}

/** Grants any plan with a receipt that only the dev server accepts. Reads `switches` per call. */
export function createFakeBillingService(
  api: Pick<AccountApi, 'getAccount' | 'submitReceipt'>,
  switches: BillingSwitches,
): BillingService {
  const serverBilling = createServerBillingService(api);

  function assertReachable(): void {
    if (switches.unreachable) throw new Error('The billing switch "unreachable" is on');
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    return serverBilling.getEntitlement();
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase(plan) {
      assertReachable();
      if (switches.cancelled) return { status: 'cancelled' };
      const user = await api.submitReceipt(`fake-receipt:${plan}`);
      return { status: 'purchased', entitlement: { plan: user.plan } };
    },
  };
}
