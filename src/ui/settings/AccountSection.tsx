import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { usePlan } from '@/hooks/usePlan';
import { useSession, useSessionManager } from '@/hooks/useSession';
import { inventoryMoveText, signInText } from '@/i18n/account';
import { PLAN_NAMES } from '@/i18n/limits';
import { settingsText } from '@/i18n/settings';
import { SIGN_IN_ACTION } from '@/ui/account/signInAction';
import { useInventoryMoveOffer } from '@/ui/account/useInventoryMoveOffer';
import { Banner, ListRow, RowGroup, SectionHeading } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';

export function AccountSection(): ReactElement {
  const { account, isExpired } = useSession();
  const plan = usePlan();

  return (
    <>
      <SectionHeading title={settingsText.accountHeading} />
      {isExpired && (
        <Banner
          tone="warning"
          message={signInText.expired}
          actions={[{ label: settingsText.signInAgain, onPress: SIGN_IN_ACTION.onPress }]}
        />
      )}
      <RowGroup>
        {account ? (
          <ListRow
            icon={CircleUser}
            title={account.email}
            subtitle={settingsText.describeSyncedData(plan)}
          />
        ) : (
          <ListRow
            hasChevron
            icon={CircleUser}
            title={settingsText.signIn}
            subtitle={settingsText.signInBenefit}
            onPress={SIGN_IN_ACTION.onPress}
          />
        )}
        <ListRow
          hasChevron
          icon={Layers}
          title={settingsText.plan}
          trailing={PLAN_NAMES[plan]}
          onPress={() => router.navigate(routes.plans())}
        />
        {account && (
          <ListRow
            hasChevron
            icon={RefreshCw}
            title={settingsText.syncStatus}
            onPress={() => router.navigate(routes.sync())}
          />
        )}
      </RowGroup>
      {account && <SignedOutInventoryBanner email={account.email} />}
    </>
  );
}

/** Repeats the offer that follows sign-in, for as long as a signed-out inventory exists. */
function SignedOutInventoryBanner({ email }: { email: string }): ReactElement | null {
  const sessionManager = useSessionManager();
  const offerInventoryMove = useInventoryMoveOffer();
  const { data: unitNames = [], refetch } = useQuery({
    queryKey: ['signedOutUnitNames'],
    queryFn: () => sessionManager.listSignedOutUnitNames(),
    // The sign-in screen above Settings may be about to move the inventory.
    enabled: useIsFocused(),
  });
  const moveInventory = useAsyncAction(async () => {
    await offerInventoryMove(email);
    await refetch();
  });

  if (unitNames.length === 0) return null;
  return (
    <Banner
      message={inventoryMoveText.describeReminder(unitNames)}
      actions={[{ label: inventoryMoveText.repeatOffer, onPress: moveInventory.run }]}
    />
  );
}
