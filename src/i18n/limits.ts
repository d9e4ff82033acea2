import type { LimitProblem } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import { BYTES_PER_MEGABYTE, PLAN_LIMITS, type Plan, type PlanLimitName } from '@/core/plans';

import { formatCount, formatNumber } from './counts';

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', plus: 'Plus', premium: 'Premium' };

export function describePlanAllowance(plan: Plan, limit: PlanLimitName): string {
  const amount = PLAN_LIMITS[plan][limit];
  if (limit === 'photoBytes') return `${formatNumber(amount / BYTES_PER_MEGABYTE)} MB`;
  return formatCount(amount, limit === 'unitCount' ? 'unit' : 'photo');
}

export function describeLimitProblem(problem: LimitProblem): string {
  switch (problem.code) {
    case 'plan_limit': {
      const allowance = describePlanAllowance(problem.plan, problem.limit);
      return problem.isOwnPlan
        ? `The ${PLAN_NAMES[problem.plan]} plan is limited to ${allowance}.`
        : `The owner’s plan is limited to ${allowance}. Ask them to make room.`;
    }
    case 'item_limit':
      return `An account can hold at most ${formatCount(LIMITS.itemsPerAccount, 'item')}.`;
    case 'area_limit':
      return `A unit can have at most ${formatCount(LIMITS.areasPerUnit, 'area')}.`;
  }
}
