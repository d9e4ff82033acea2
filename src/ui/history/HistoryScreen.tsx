import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useInventory } from '@/hooks/useInventory';
import { historyText } from '@/i18n/history';
import { QueryFallback } from '@/ui/changes/QueryFallback';
import { getRecordTitle } from '@/ui/changes/RecordSummaryRow';
import {
  AppText,
  Banner,
  EmptyState,
  GroupedRow,
  listContentStyle,
  Screen,
  SegmentedControl,
} from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { spacing } from '@/ui/theme';

import { HistoryEntryRow } from './HistoryEntryRow';
import { HistoryGuard } from './HistoryGuard';
import { useHistorySetting } from './useHistorySetting';

const FILTER_OPTIONS = [
  { value: 'all', label: historyText.allChanges },
  { value: 'deleted', label: historyText.deletedOnly },
];

/** Lists the changes of the record `recordId`, or of the whole account if it is omitted. */
export function HistoryScreen({ recordId }: { recordId?: string }): ReactElement {
  const [filter, setFilter] = useState('all');
  const inventory = useInventory();
  const record = recordId === undefined ? undefined : inventory.getStoredRecord(recordId);
  return (
    <HistoryGuard>
      <Screen title={historyText.title} layout="fixed">
        <View style={styles.filter}>
          {record ? (
            <AppText variant="location" numberOfLines={2}>
              {getRecordTitle(record)}
            </AppText>
          ) : (
            <SegmentedControl
              label={historyText.filter}
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          )}
        </View>
        <HistoryList key={filter} recordId={recordId} deletedOnly={filter === 'deleted'} />
      </Screen>
    </HistoryGuard>
  );
}

function HistoryList({
  recordId,
  deletedOnly,
}: {
  recordId?: string;
  deletedOnly: boolean;
}): ReactElement {
  const { api, sync } = useAccountServices();
  const query = useInfiniteQuery({
    queryKey: ['history', { recordId, deletedOnly }],
    queryFn: ({ pageParam }) => api.listHistory({ recordId, deletedOnly, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
  });
  const { refetch } = query;
  useEffect(() => sync.subscribeToUpdates(() => void refetch()), [sync, refetch]);

  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  const emptyTitle = deletedOnly ? historyText.emptyDeletedTitle : historyText.emptyTitle;
  const showsFallback = !query.isSuccess || query.isFetchingNextPage;

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
          <HistoryEntryRow
            entry={entry}
            onPress={() => router.navigate(routes.historyEntry(entry.id))}
          />
        </GroupedRow>
      )}
      // A new entry is prepended, and would otherwise be placed above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && query.isSuccess && !query.isFetching) void query.fetchNextPage();
      }}
      ListHeaderComponent={HistoryOffBanner}
      ListEmptyComponent={
        query.isSuccess ? (
          <EmptyState icon={Clock} title={emptyTitle} message={historyText.emptyMessage} />
        ) : null
      }
      ListFooterComponent={
        showsFallback ? <QueryFallback query={query} errorTitle={historyText.loadFailed} /> : null
      }
      contentContainerStyle={listContentStyle}
    />
  );
}

function HistoryOffBanner(): ReactElement | null {
  const { isEnabled, setEnabled } = useHistorySetting();
  if (isEnabled !== false) return null;
  return (
    <View style={styles.banner}>
      <Banner
        title={historyText.offTitle}
        message={historyText.toggleOffHint}
        actions={[{ label: historyText.turnOn, onPress: () => setEnabled(true) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  banner: { paddingBottom: spacing.md },
});
