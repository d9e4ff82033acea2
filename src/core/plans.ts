export const PLANS = ['free', 'plus', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_MEMBERS_PER_UNIT = 5;

export interface PlanUsage {
  unitCount: number;
  photoCount: number;
  photoBytes: number;
}

export type PlanLimitName = keyof PlanUsage;

export const PLAN_LIMITS: Record<Plan, PlanUsage> = {
  free: { unitCount: 1, photoCount: 50, photoBytes: Infinity },
  plus: { unitCount: 5, photoCount: 250, photoBytes: 250 * BYTES_PER_MEGABYTE },
  premium: { unitCount: 10, photoCount: 1000, photoBytes: 1000 * BYTES_PER_MEGABYTE },
};

export const PLAN_LIMIT_NAMES: readonly PlanLimitName[] = ['unitCount', 'photoCount', 'photoBytes'];

export function isPaidPlan(plan: Plan): boolean {
  return plan !== 'free';
}

/**
 * Returns the first limit that `addition` would exceed. A limit that `usage` already exceeds
 * after a downgrade blocks only additions that count toward it.
 */
export function findExceededLimit(
  plan: Plan,
  usage: PlanUsage,
  addition: Partial<PlanUsage>,
): PlanLimitName | undefined {
  return PLAN_LIMIT_NAMES.find((name) => {
    const addedAmount = addition[name] ?? 0;
    return addedAmount > 0 && usage[name] + addedAmount > PLAN_LIMITS[plan][name];
  });
}
