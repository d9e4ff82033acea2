import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import type { Unit } from '@/core/records';
import { unitGrantsDocument } from '@/db/documents';
import { useAccountServices } from '@/hooks/useAccountServices';
import { useInventory } from '@/hooks/useInventory';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePlan } from '@/hooks/usePlan';
import { useServices } from '@/hooks/useServices';
import { useStoreDocument } from '@/hooks/useStoreDocument';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { sharingText } from '@/i18n/sharing';
import { isApiError } from '@/services/api/apiError';
import { QueryFallback } from '@/ui/changes/QueryFallback';
import {
  AppText,
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';
import { MissingRecordScreen } from '@/ui/records';
import { AccountGuard } from '@/ui/sync/AccountGuard';
import { SyncProblemBanner } from '@/ui/sync/SyncProblemBanner';

import { InviteForm } from './InviteForm';
import { MemberRow } from './MemberRow';

export function SharingScreen({ unitId }: { unitId: string }): ReactElement {
  const unit = useInventory().getRecordOfType('unit', unitId);
  if (!unit) return <MissingRecordScreen />;
  return (
    <AccountGuard title={sharingText.title} message={sharingText.benefit}>
      <Screen title={sharingText.title}>
        <AppText variant="location" numberOfLines={2}>
          {unit.name}
        </AppText>
        <SyncProblemBanner />
        <MemberList unit={unit} />
      </Screen>
    </AccountGuard>
  );
}

function MemberList({ unit }: { unit: Unit }): ReactElement {
  const { api } = useAccountServices();
  const { isOwner } = useUnitAccess(unit.id);
  const plan = usePlan();
  const grant = useStoreDocument(unitGrantsDocument)[unit.id];
  const isOwnerPremium = (isOwner ? plan : grant?.ownerPlan) === 'premium';
  // A new unit's list loads again as soon as the unit has reached the server.
  const isUnitSynced = grant !== undefined;
  const query = useLiveQuery(['shares', unit.id, isUnitSynced], () => api.listShares(unit.id));

  if (!query.data) {
    const errorMessage = isApiError(query.error, 'not_found')
      ? sharingText.unitNotSynced
      : undefined;
    return (
      <QueryFallback
        query={query}
        errorTitle={sharingText.loadFailed}
        errorMessage={errorMessage}
      />
    );
  }

  const { ownerEmail, shares } = query.data;
  return (
    <>
      {isOwner && isOwnerPremium && <InviteForm unitId={unit.id} onInvited={query.refetch} />}
      {isOwner && !isOwnerPremium && (
        <Banner
          icon={Lock}
          title={sharingText.premiumOnlyTitle}
          message={shares.length > 0 ? sharingText.editingPaused : sharingText.benefit}
          actions={[SEE_PLANS_ACTION]}
        />
      )}
      {!isOwner && !isOwnerPremium && <Banner message={sharingText.ownerNotPremium} />}
      {isOwner && <SectionHeading title={sharingText.people(shares.length)} />}
      <RowGroup>
        <ListRow icon={UserRound} title={ownerEmail} subtitle={sharingText.owner} />
        {shares.map((share) => (
          <MemberRow
            key={share.id}
            share={share}
            canManage={isOwner}
            isOwnerPremium={isOwnerPremium}
            onChanged={query.refetch}
          />
        ))}
      </RowGroup>
      {!isOwner && <LeaveButton unit={unit} />}
    </>
  );
}

function LeaveButton({ unit }: { unit: Unit }): ReactElement {
  const { api, sync } = useAccountServices();
  const { dialogs } = useServices();
  const leave = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: sharingText.leaveTitle(unit.name),
      message: sharingText.leaveMessage,
      confirmLabel: sharingText.leave,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.leaveUnit(unit.id);
    router.dismissTo(routes.units());
    void sync.engine.syncNow();
  });

  return (
    <Button
      variant="danger"
      icon={LogOut}
      label={sharingText.leave}
      isLoading={leave.isRunning}
      onPress={leave.run}
    />
  );
}
