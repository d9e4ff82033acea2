import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { AreaFields } from '@/core/records';
import { Sheet } from '@/ui/components';

import { AreaRow } from './AreaRow';

interface AreaPickerProps<Area> {
  isVisible: boolean;
  title: string;
  areas: readonly Area[];
  /** The text under an area's name. */
  describeArea: (area: Area) => string;
  onSelect: (area: Area) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function AreaPicker<Area extends AreaFields & { id: string }>({
  areas,
  describeArea,
  onSelect,
  ...sheetProps
}: AreaPickerProps<Area>): ReactElement {
  function selectArea(area: Area): void {
    sheetProps.onClose();
    onSelect(area);
  }

  return (
    <Sheet {...sheetProps} layout="fixed">
      <FlashList
        data={areas}
        keyExtractor={({ id }) => id}
        renderItem={({ item: area }) => (
          <AreaRow area={area} subtitle={describeArea(area)} onPress={() => selectArea(area)} />
        )}
      />
    </Sheet>
  );
}
