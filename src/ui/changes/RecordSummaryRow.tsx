import LandPlot from 'lucide-react-native/icons/land-plot';
import Shapes from 'lucide-react-native/icons/shapes';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InventoryRecord } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { RECORD_TYPE_NAMES } from '@/i18n/changes';
import { getDisplayName } from '@/i18n/records';
import { AppText, ListRow, type ListRowProps } from '@/ui/components';
import { LabelId, PhotoThumbnail } from '@/ui/records';

const THUMBNAIL_SIZE = 48;
const TYPE_ICONS = { unit: Warehouse, area: LandPlot, item: Shapes, photo: undefined };

export function getRecordTitle(record: InventoryRecord): string {
  if (record.type === 'photo') return RECORD_TYPE_NAMES.photo;
  const name = getDisplayName(record);
  return record.type === 'container' ? `${RECORD_TYPE_NAMES.container} ${name}` : name;
}

interface RecordSummaryRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  /** Of any type. It may be deleted, or an earlier version. */
  record: InventoryRecord;
  /** Defaults to the record's first photo in the current inventory. */
  photoId?: string;
}

export function RecordSummaryRow({
  record,
  photoId,
  ...rowProps
}: RecordSummaryRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getRecordTitle(record)}
        </AppText>
      }
      leading={<RecordIcon record={record} photoId={photoId} />}
    />
  );
}

function RecordIcon({
  record,
  photoId,
}: Pick<RecordSummaryRowProps, 'record' | 'photoId'>): ReactElement {
  const inventory = useInventory();
  if (record.type === 'container') {
    // The title repeats the Label ID.
    return (
      <View aria-hidden style={styles.label}>
        <LabelId text={record.labelId} />
      </View>
    );
  }
  const photo = record.type === 'photo' ? record : inventory.listChildren(record.id, 'photo')[0];
  return (
    <PhotoThumbnail
      photoId={photoId ?? photo?.id}
      size={THUMBNAIL_SIZE}
      placeholderIcon={TYPE_ICONS[record.type]}
    />
  );
}

const styles = StyleSheet.create({
  label: { minWidth: THUMBNAIL_SIZE, maxWidth: '30%', alignItems: 'center' },
});
