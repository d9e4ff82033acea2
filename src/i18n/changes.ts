import type { EditableField } from '@/core/differences';
import type { Totals } from '@/core/inventory';
import type { RecordType } from '@/core/records';

import { formatCount } from './counts';
import { describeContents } from './records';

export const FIELD_NAMES: Record<EditableField, string> = {
  labelId: 'Label ID',
  name: 'Name',
  parentId: 'Location',
  quantity: 'Quantity',
  valueCents: 'Value',
  tags: 'Tags',
  notes: 'Notes',
  stackPosition: 'Stack position',
  qrEnabled: 'QR label',
  widthFt: 'Width',
  lengthFt: 'Length',
  gridFt: 'Grid spacing',
  doorSide: 'Door',
  bounds: 'Size and position',
  color: 'Colour',
};

export const RECORD_TYPE_NAMES: Record<RecordType, string> = {
  unit: 'Unit',
  area: 'Area',
  container: 'Container',
  item: 'Item',
  photo: 'Photo',
};

export const fieldValueText = {
  empty: '(empty)',
  contents: 'Contents',
  on: 'On',
  off: 'Off',
  missingLocation: 'A place that was deleted',
  deletedLocation: (name: string) => `${name} (deleted)`,
  bounds: (size: string, left: string, top: string) =>
    `${size}, ${left} from the left and ${top} from the top`,
};

/** Returns "2 items, 3 photos", or an empty string when every count is zero. */
export function describeContentsWithPhotos(counts: Totals): string {
  return [
    counts.areaCount + counts.containerCount + counts.itemCount > 0 && describeContents(counts),
    counts.photoCount > 0 && formatCount(counts.photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const restoreText = {
  restoreCopy: 'Restore copy',
  pickerTitle: 'Where should the copy go?',
  printLabels: 'Print labels',
  restored: (hasContainers: boolean, missingPhotoCount: number) =>
    [
      'Saved a copy.',
      hasContainers && 'Copied containers need new QR labels.',
      missingPhotoCount > 0 &&
        `It lacks ${formatCount(missingPhotoCount, 'photo')} that only another phone has.`,
    ]
      .filter(Boolean)
      .join(' '),
};
