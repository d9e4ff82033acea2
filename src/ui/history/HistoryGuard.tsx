import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';

import { isPaidPlan } from '@/core/plans';
import { usePlan } from '@/hooks/usePlan';
import { historyText } from '@/i18n/history';
import { EmptyState, Screen } from '@/ui/components';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';
import { AccountGuard } from '@/ui/sync/AccountGuard';

/** Renders `children` only for a signed-in user on a paid plan. */
export function HistoryGuard({ children }: PropsWithChildren): ReactElement {
  if (isPaidPlan(usePlan()))
    return <AccountGuard title={historyText.title}>{children}</AccountGuard>;
  return (
    <Screen title={historyText.title}>
      <EmptyState
        icon={Lock}
        title={historyText.paidOnlyTitle}
        message={historyText.paidOnlyMessage}
        action={SEE_PLANS_ACTION}
      />
    </Screen>
  );
}
