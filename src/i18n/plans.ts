import { MAX_MEMBERS_PER_UNIT, type Plan } from '@/core/plans';

import { formatNumber } from './counts';
import { describePlanAllowance, PLAN_NAMES } from './limits';

function describeCloudStorage(plan: Plan): string {
  const allowances = [
    describePlanAllowance(plan, 'photoCount'),
    describePlanAllowance(plan, 'photoBytes'),
  ];
  return `Cloud storage for ${allowances.join(' or ')}`;
}

export const PLAN_FEATURES: Record<Plan, string[]> = {
  free: [
    describePlanAllowance('free', 'unitCount'),
    `${describePlanAllowance('free', 'photoCount')}, kept on this phone`,
    'QR labels, reports, CSV import and export',
  ],
  plus: [
    describePlanAllowance('plus', 'unitCount'),
    describeCloudStorage('plus'),
    'ZIP backup and restore',
    '30-day history and recovery',
  ],
  premium: [
    describePlanAllowance('premium', 'unitCount'),
    describeCloudStorage('premium'),
    `Share each unit with up to ${MAX_MEMBERS_PER_UNIT} people`,
    'Everything in Plus',
  ],
};

export const plansText = {
  title: 'Plans',
  currentPlan: 'Your plan',
  meters: { unitCount: 'Units', photoCount: 'Photos', photoBytes: 'Storage' },
  usage: (used: number, limit: number) => `${formatNumber(used)} of ${formatNumber(limit)}`,
  megabytes: (usage: string) => `${usage} MB`,
  limitReached: 'You’ve reached your plan’s limit',
  overLimit:
    'You have more than this plan holds. Nothing is deleted, but you can’t add more of it.',
  buy: (plan: Plan) => `Get ${PLAN_NAMES[plan]}`,
  activePlan: (plan: Plan) => `You’re on ${PLAN_NAMES[plan]}.`,
  restore: 'Restore purchases',
  nothingToRestore: 'This account has no purchase to restore.',
  cancelled: 'Purchase cancelled. Your plan hasn’t changed.',
  unavailable: 'Plans can’t be bought in this version of Stowmap yet.',
  unreachable: 'Billing can’t be reached right now. You keep your current plan.',
};
