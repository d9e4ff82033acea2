import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { isPaidPlan, type Plan } from '@/core/plans';
import { planDocument } from '@/db/documents';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useSession } from '@/hooks/useSession';
import { plansText } from '@/i18n/plans';
import type { BillingService, Entitlement } from '@/services/billing/billingService';
import { showToast } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';

interface Billing {
  /** The last known plan stays in effect while billing is unreachable. */
  isUnreachable: boolean;
  isRunning: boolean;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
}

/** Refreshes the entitlement on mount. A purchase or restore without a session opens sign-in. */
export function useBilling(): Billing {
  const store = useRecordStore();
  const { account, accountServices, isExpired } = useSession();

  async function saveEntitlement({ plan }: Entitlement): Promise<Plan> {
    if (plan !== store.getDocument(planDocument)) {
      await store.commit((transaction) => transaction.setDocument(planDocument, plan));
      void accountServices?.sync.engine.syncNow();
    }
    return plan;
  }

  const entitlementQuery = useQuery({
    queryKey: ['entitlement', account?.id],
    queryFn: accountServices
      ? async () => saveEntitlement(await accountServices.billing.getEntitlement())
      : skipToken,
  });

  const action = useAsyncAction(
    async (runRequest: (billing: BillingService) => Promise<string>) => {
      if (!accountServices || isExpired) return router.navigate(routes.signIn());
      showToast({ message: await runRequest(accountServices.billing) });
      if (entitlementQuery.isError) await entitlementQuery.refetch();
    },
    (error) => showError(error, plansText.unreachable),
  );

  return {
    isUnreachable: entitlementQuery.isError,
    isRunning: action.isRunning,
    purchasePlan: (plan) =>
      action.run(async (billing) => {
        const result = await billing.purchase(plan);
        return result.status === 'purchased'
          ? plansText.activePlan(await saveEntitlement(result.entitlement))
          : plansText[result.status];
      }),
    restorePurchases: () =>
      action.run(async (billing) => {
        const plan = await saveEntitlement(await billing.restore());
        return isPaidPlan(plan) ? plansText.activePlan(plan) : plansText.nothingToRestore;
      }),
  };
}
