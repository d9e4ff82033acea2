import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchResults, SearchRow } from '@/core/search/searchIndex';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { selectionText } from '@/i18n/records';
import { searchText } from '@/i18n/search';
import { GroupedRow, listContentStyle, SectionHeading, useAnnouncement } from '@/ui/components';
import type { Selection } from '@/ui/records';
import { MIN_TOUCH_TARGET } from '@/ui/theme';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  results: SearchResults;
  /** The list scrolls to its top when this changes. */
  requestKey: string;
  selection: Selection;
  onEndReached: () => void;
}

export function SearchResultList({
  results,
  requestKey,
  selection,
  onEndReached,
}: SearchResultListProps): ReactElement {
  const { totalCount, itemCount, matchedWords, isApproximate } = results;
  const inventory = useInventory();
  const { access } = useRepositories();
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  // A record that was deleted or revoked disappears before the next results arrive.
  const rows = useMemo(
    () => results.rows.filter(({ record }) => inventory.getRecord(record.id)),
    [results, inventory],
  );
  const canStartSelection =
    !selection.isActive &&
    rows.some(({ record }) => record.type !== 'area' && access.canEdit(record.id));
  const selectAction = { label: selectionText.select, onPress: () => selection.selectIds([]) };
  const countText = isApproximate
    ? searchText.approximateCount(totalCount)
    : searchText.resultCount(totalCount, itemCount);
  useAnnouncement(countText);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [requestKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      extraData={selection}
      keyExtractor={(row) => row.record.id}
      getItemType={(row) => row.record.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionHeading title={countText} action={canStartSelection ? selectAction : undefined} />
        </View>
      }
      renderItem={({ item: row, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <SearchResultRow row={row} matchedWords={matchedWords} selection={selection} />
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
