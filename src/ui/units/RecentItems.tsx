import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { listNewestItems } from '@/core/recentItems';
import type { Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { unitsText } from '@/i18n/units';
import { RowGroup, SectionHeading } from '@/ui/components';
import { RecordRow } from '@/ui/records';

const RECENT_ITEM_COUNT = 5;

export function RecentItems(): ReactElement | null {
  const inventory = useInventory();
  const [newestItems, setNewestItems] = useState<Item[]>([]);

  // This tab stays mounted. Scanning only while it has focus keeps saves on other screens fast.
  useFocusEffect(
    useCallback(() => {
      setNewestItems(listNewestItems(inventory.listRecords('item'), RECENT_ITEM_COUNT));
    }, [inventory]),
  );

  const items = newestItems.flatMap(({ id }) => inventory.getRecordOfType('item', id) ?? []);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={unitsText.recentlyAdded} />
      <RowGroup>
        {items.map((item) => (
          <RecordRow key={item.id} record={item} detail="location" />
        ))}
      </RowGroup>
    </>
  );
}
