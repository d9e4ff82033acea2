import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { AreaListRow } from '@/core/areaList';
import { Separator } from '@/ui/components';
import type { Selection } from '@/ui/records';

import { ContainerListRow, GroupListRow, ItemListRow } from './AreaListRows';
import type { AreaListState } from './useAreaList';

/** The usual height of a highlighted item, which the list centres. */
const HIGHLIGHTED_ROW_HEIGHT = 88;

interface AreaListProps {
  list: AreaListState;
  selection: Selection;
  footer: ReactElement;
}

export function AreaList({
  list: { rows, activeId, activeLocation, scrollTarget, toggleRow },
  selection,
  footer,
}: AreaListProps): ReactElement {
  const listRef = useRef<FlashListRef<AreaListRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToRecord = useEffectEvent(async (recordId: string) => {
    const flashList = listRef.current;
    const index = rows.findIndex(({ record }) => record.id === recordId);
    if (!flashList || index === -1) return;
    const spareHeight = Math.max(0, flashList.getWindowSize().height - HIGHLIGHTED_ROW_HEIGHT);
    const viewOffset = rows[index]?.type === 'group' ? 0 : -spareHeight / 2;
    // The first scroll relies on estimated row heights, and measures the rows for the second.
    await flashList.scrollToIndex({ index, viewOffset, animated: false });
    await listRef.current?.scrollToIndex({ index, viewOffset, animated: false });
  });
  useEffect(() => {
    if (isLoaded && scrollTarget) void scrollToRecord(scrollTarget.recordId);
  }, [isLoaded, scrollTarget]);

  function renderRow({ item: row }: { item: AreaListRow }): ReactElement {
    const highlightedId = row.type === 'group' ? activeLocation.area?.id : activeId;
    const props = {
      isHighlighted: !selection.isActive && row.record.id === highlightedId,
      selection,
      onToggle: toggleRow,
    };
    switch (row.type) {
      case 'group':
        return <GroupListRow row={row} {...props} />;
      case 'container':
        return <ContainerListRow row={row} {...props} />;
      case 'item':
        return <ItemListRow row={row} {...props} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="area-list"
      data={rows}
      keyExtractor={({ record }) => record.id}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={() => setIsLoaded(true)}
    />
  );
}
