import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useStoreQuery } from '@/hooks/useStoreQuery';
import { unsyncedText } from '@/i18n/sync';
import { listUnsyncedChanges } from '@/services/sync';
import { CardList } from '@/ui/changes/CardList';
import { AppText, EmptyState, Screen } from '@/ui/components';

import { AccountGuard } from './AccountGuard';
import { UnsyncedChangeCard } from './UnsyncedChangeCard';

export function UnsyncedScreen(): ReactElement {
  return (
    <AccountGuard title={unsyncedText.title}>
      <Screen title={unsyncedText.title} layout="fixed">
        <UnsyncedList />
      </Screen>
    </AccountGuard>
  );
}

function UnsyncedList(): ReactElement {
  const changes = useStoreQuery(listUnsyncedChanges);
  if (changes.length === 0) {
    return (
      <EmptyState
        icon={Check}
        title={unsyncedText.emptyTitle}
        message={unsyncedText.emptyMessage}
      />
    );
  }
  return (
    <CardList
      header={<AppText>{unsyncedText.introduction}</AppText>}
      data={changes}
      keyExtractor={(change) => change.recordId}
      renderItem={({ item: change }) => <UnsyncedChangeCard change={change} />}
    />
  );
}
