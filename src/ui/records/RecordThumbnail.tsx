import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';

import type { Container, Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';

import { PhotoThumbnail } from './PhotoThumbnail';

interface RecordThumbnailProps {
  record: Item | Container;
  size?: number;
}

/** The record's first photo, or an icon for its type. */
export function RecordThumbnail({ record, size }: RecordThumbnailProps): ReactElement {
  const [photo] = useInventory().listChildren(record.id, 'photo');
  return (
    <PhotoThumbnail
      photoId={photo?.id}
      size={size}
      placeholderIcon={record.type === 'item' ? Shapes : Package}
    />
  );
}
