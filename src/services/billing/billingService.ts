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
 * The purchases of one account. Every function rejects if billing or the server is unreachable,
 * and the caller then keeps the last known entitlement.
 */
export interface BillingService {
  getEntitlement: () => Promise<Entitlement>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
}
