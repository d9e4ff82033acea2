import type { ReactElement } from 'react';

import { PLAN_LIMIT_NAMES, PLAN_LIMITS, PLANS } from '@/core/plans';
import { useInventory } from '@/hooks/useInventory';
import { usePlan } from '@/hooks/usePlan';
import { useRepositories } from '@/hooks/useRepositories';
import { describeLimitProblem } from '@/i18n/limits';
import { plansText } from '@/i18n/plans';
import { Banner, Button, Screen } from '@/ui/components';

import { PlanCard } from './PlanCard';
import { useBilling } from './useBilling';

interface PlansScreenProps {
  /** The name of the limit that led the user here. */
  limitName?: string;
}

export function PlansScreen({ limitName }: PlansScreenProps): ReactElement {
  // Subscribes to the commits that change the usage.
  useInventory();
  const usage = useRepositories().access.getUsage();
  const currentPlan = usePlan();
  const billing = useBilling();

  const limits = PLAN_LIMITS[currentPlan];
  const isOverLimit = PLAN_LIMIT_NAMES.some((name) => usage[name] > limits[name]);
  const limit = PLAN_LIMIT_NAMES.find((name) => name === limitName && usage[name] >= limits[name]);

  return (
    <Screen title={plansText.title}>
      {limit && (
        <Banner
          tone="warning"
          title={plansText.limitReached}
          message={describeLimitProblem({
            code: 'plan_limit',
            limit,
            plan: currentPlan,
            isOwnPlan: true,
          })}
        />
      )}
      {isOverLimit && <Banner message={plansText.overLimit} />}
      {billing.isUnreachable && <Banner message={plansText.unreachable} />}
      {PLANS.map((plan, index) => (
        <PlanCard key={plan} plan={plan} usage={usage} isCurrent={plan === currentPlan}>
          {index > PLANS.indexOf(currentPlan) && (
            <Button
              label={plansText.buy(plan)}
              isDisabled={billing.isRunning}
              onPress={() => billing.purchasePlan(plan)}
            />
          )}
        </PlanCard>
      ))}
      <Button
        variant="secondary"
        label={plansText.restore}
        isDisabled={billing.isRunning}
        onPress={billing.restorePurchases}
      />
    </Screen>
  );
}
