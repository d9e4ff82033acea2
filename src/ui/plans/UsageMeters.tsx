import type { ReactElement } from 'react';

import {
  BYTES_PER_MEGABYTE,
  PLAN_LIMIT_NAMES,
  PLAN_LIMITS,
  type Plan,
  type PlanLimitName,
  type PlanUsage,
} from '@/core/plans';
import { plansText } from '@/i18n/plans';
import { ProgressBar } from '@/ui/components';

function describeUsage(name: PlanLimitName, used: number, limit: number): string {
  if (name !== 'photoBytes') return plansText.usage(used, limit);
  return plansText.megabytes(
    plansText.usage(Math.ceil(used / BYTES_PER_MEGABYTE), limit / BYTES_PER_MEGABYTE),
  );
}

export function UsageMeters({ plan, usage }: { plan: Plan; usage: PlanUsage }): ReactElement[] {
  const limits = PLAN_LIMITS[plan];
  return PLAN_LIMIT_NAMES.filter((name) => Number.isFinite(limits[name])).map((name) => (
    <ProgressBar
      key={name}
      label={plansText.meters[name]}
      fraction={usage[name] / limits[name]}
      valueText={describeUsage(name, usage[name], limits[name])}
      tone={usage[name] > limits[name] ? 'danger' : 'neutral'}
    />
  ));
}
