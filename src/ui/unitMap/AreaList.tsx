import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { AreaListRow } from '@/core/areaList';
import { Separator } from '@/ui/components';
import type { Selection } from '@/ui/records';

import { ContainerListRow, GroupListRow, ItemListRow } from './AreaListRows';
import type { AreaListState } from './useAreaList';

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

  // An area scrolls to the top. Its contents scroll to the bottom, below the rows that hold them.
  const scrollToRecord = useEffectEvent((recordId: string) => {
    const index = rows.findIndex(({ record }) => record.id === recordId);
    if (index === -1) return;
    const viewPosition = rows[index]?.type === 'group' ? 0 : 1;
    void listRef.current?.scrollToIndex({ index, viewPosition });
  });
  useEffect(() => {
    if (isLoaded && scrollTarget) scrollToRecord(scrollTarget.recordId);
  }, [isLoaded, scrollTarget]);

  function renderRow({ item: row }: { item: AreaListRow }): ReactElement {
    const highlightedId = row.type === 'group' ? activeLocation.area?.id : activeId;
    const props = {
      isHighlighted: row.record.id === highlightedId,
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
