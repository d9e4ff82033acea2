import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useStoreQuery } from '@/hooks/useStoreQuery';
import { unsyncedText } from '@/i18n/sync';
import { listUnsyncedChanges } from '@/services/sync';
import { CardList } from '@/ui/changes/CardList';
import { AppText, Button, ButtonRow, EmptyState, Screen } from '@/ui/components';

import { AccountGuard } from './AccountGuard';
import { UnsyncedChangeCard } from './UnsyncedChangeCard';
import { useUnsyncedActions } from './useUnsyncedActions';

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
  const { retry, discard } = useUnsyncedActions(changes);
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
      header={
        <>
          <AppText>{unsyncedText.introduction}</AppText>
          {changes.length > 1 && (
            <ButtonRow>
              {changes.some(({ canRetry }) => canRetry) && (
                <Button variant="secondary" label={unsyncedText.retryAll} onPress={retry.run} />
              )}
              <Button variant="danger" label={unsyncedText.discardAll} onPress={discard.run} />
            </ButtonRow>
          )}
        </>
      }
      data={changes}
      keyExtractor={(change) => change.recordId}
      renderItem={({ item: change }) => <UnsyncedChangeCard change={change} />}
    />
  );
}
