import LandPlot from 'lucide-react-native/icons/land-plot';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';

import type { InventoryRecord } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { RECORD_TYPE_NAMES } from '@/i18n/changes';
import { getDisplayName } from '@/i18n/records';
import { ListRow, type ListRowProps } from '@/ui/components';
import { PhotoThumbnail } from '@/ui/records';

const THUMBNAIL_SIZE = 48;
const TYPE_ICONS = {
  unit: Warehouse,
  area: LandPlot,
  container: Package,
  item: Shapes,
  photo: undefined,
};

export function getRecordTitle(record: InventoryRecord): string {
  if (record.type === 'photo') return RECORD_TYPE_NAMES.photo;
  const name = getDisplayName(record);
  return record.type === 'container' ? `${RECORD_TYPE_NAMES.container} ${name}` : name;
}

interface RecordSummaryRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  /** Of any type. It may be deleted, or an earlier version. */
  record: InventoryRecord;
}

export function RecordSummaryRow({ record, ...rowProps }: RecordSummaryRowProps): ReactElement {
  const inventory = useInventory();
  const photo = record.type === 'photo' ? record : inventory.listChildren(record.id, 'photo')[0];
  return (
    <ListRow
      {...rowProps}
      title={getRecordTitle(record)}
      leading={
        <PhotoThumbnail
          photoId={photo?.id}
          size={THUMBNAIL_SIZE}
          placeholderIcon={TYPE_ICONS[record.type]}
        />
      }
    />
  );
}
