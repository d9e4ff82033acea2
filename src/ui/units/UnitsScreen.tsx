import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';

import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { useSyncState } from '@/hooks/useSyncState';
import { unitsText } from '@/i18n/units';
import { Banner, Button, EmptyState, IconButton, Screen } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { InvitationList } from '@/ui/sharing/InvitationList';
import { SyncStatusChip } from '@/ui/sync/SyncStatusChip';

import { RecentItems } from './RecentItems';
import { UnitCard } from './UnitCard';

export function UnitsScreen(): ReactElement {
  const { access } = useRepositories();
  const units = useInventory().listUnits();

  const addUnitAction = {
    label: unitsText.addUnit,
    icon: Plus,
    onPress: () => {
      const isAtLimit = access.findLimitProblem({ unitCount: 1 }) !== undefined;
      router.navigate(isAtLimit ? routes.plans('unitCount') : routes.newUnit());
    },
  };

  return (
    <Screen
      header="tab"
      title={unitsText.title}
      actions={
        <>
          <SyncStatusChip />
          <IconButton
            icon={Settings}
            label={unitsText.settings}
            onPress={() => router.navigate(routes.settings())}
          />
        </>
      }
    >
      <InvitationList />
      {units.length === 0 && <FirstSyncBanner />}
      {units.length === 0 ? (
        <EmptyState
          icon={Warehouse}
          title={unitsText.emptyTitle}
          message={unitsText.emptyMessage}
          action={addUnitAction}
        >
          <Button
            variant="secondary"
            icon={FileInput}
            label={unitsText.import}
            onPress={() => router.navigate(routes.import())}
          />
        </EmptyState>
      ) : (
        <>
          {units.map((unit) => (
            <UnitCard key={unit.id} unit={unit} />
          ))}
          <Button variant="secondary" {...addUnitAction} />
          <RecentItems />
        </>
      )}
    </Screen>
  );
}

/** Until the first sync ends, the account may have units that this device does not list. */
function FirstSyncBanner(): ReactElement | null {
  const syncState = useSyncState();
  const isFirstSync = syncState?.status === 'syncing' && syncState.lastSyncAt === undefined;
  return isFirstSync ? <Banner icon={CloudDownload} message={unitsText.firstSync} /> : null;
}
