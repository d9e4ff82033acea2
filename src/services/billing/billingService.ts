import type { Plan } from '@/core/plans';

export interface Entitlement {
  plan: Plan;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  /** This build cannot sell plans. */
  | { status: 'unavailable' };

/**
 * Every function needs a signed-in account, and rejects if billing or the server is unreachable.
 * The caller then keeps the last known entitlement.
 */
export interface BillingService {
  getEntitlement: () => Promise<Entitlement>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
}
