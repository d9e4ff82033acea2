import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { isPaidPlan } from '@/core/plans';
import { usePlan } from '@/hooks/usePlan';
import { useSession } from '@/hooks/useSession';
import { commonText } from '@/i18n/common';
import { historyText } from '@/i18n/history';
import { ListRow, RowGroup, SectionHeading, SwitchRow } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';

import { useHistorySetting } from './useHistorySetting';

/** The history part of Settings. */
export function HistorySection(): ReactElement {
  const { account } = useSession();
  const plan = usePlan();
  return (
    <>
      <SectionHeading title={historyText.title} />
      {account && isPaidPlan(plan) ? (
        <RowGroup key={account.id}>
          <HistorySwitch />
          <ListRow
            icon={Clock}
            title={historyText.open}
            hasChevron
            onPress={() => router.navigate(routes.history())}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon={Lock}
            title={historyText.toggle}
            subtitle={historyText.paidOnlyTitle}
            hasChevron
            onPress={SEE_PLANS_ACTION.onPress}
          />
        </RowGroup>
      )}
    </>
  );
}

function HistorySwitch(): ReactElement {
  const { isEnabled, hasLoadFailed, setEnabled } = useHistorySetting();
  if (isEnabled === undefined) {
    const subtitle = hasLoadFailed ? historyText.settingUnavailable : commonText.loading;
    return <ListRow title={historyText.toggle} subtitle={subtitle} />;
  }
  return (
    <SwitchRow
      title={historyText.toggle}
      subtitle={isEnabled ? historyText.toggleOnHint : historyText.toggleOffHint}
      isChecked={isEnabled}
      onChange={setEnabled}
    />
  );
}
