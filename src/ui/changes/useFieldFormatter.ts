import type { EditableField } from '@/core/differences';
import type { Inventory } from '@/core/inventory';
import type { Bounds, DoorSide, RecordType, StackPosition } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { usePreferences } from '@/hooks/usePreferences';
import { fieldValueText } from '@/i18n/changes';
import { STACK_POSITION_NAMES } from '@/i18n/directions';
import { AREA_COLOR_NAMES } from '@/i18n/map';
import { formatLength, formatSize } from '@/i18n/measurement';
import { getDisplayName, getLocationName, LOCATION_SEPARATOR } from '@/i18n/records';
import { DOOR_SIDE_NAMES } from '@/i18n/units';

export type FieldFormatter = (field: EditableField, value: unknown) => string;

function describeParent(inventory: Inventory, recordType: RecordType, parentId: string): string {
  const location = inventory.getLocation(parentId);
  if (location) {
    if (recordType === 'area') return location.unit.name;
    const path = getLocationName(location, { includesUnit: true });
    return location.container ? path + LOCATION_SEPARATOR + location.container.labelId : path;
  }
  const deletedParent = inventory.getStoredRecord(parentId);
  return deletedParent
    ? fieldValueText.deletedLocation(getDisplayName(deletedParent))
    : fieldValueText.missingLocation;
}

/** Returns a function that writes a stored field value in the user's words and units. */
export function useFieldFormatter(recordType: RecordType): FieldFormatter {
  const inventory = useInventory();
  const { lengthUnit } = usePreferences();
  const { formatMoney } = useCurrency();

  return (field, value) => {
    if (value === null || value === undefined || value === '') return fieldValueText.empty;
    switch (field) {
      case 'parentId':
        return describeParent(inventory, recordType, value as string);
      case 'valueCents':
        return formatMoney(value as number);
      case 'tags':
        return (value as string[]).join(', ') || fieldValueText.empty;
      case 'stackPosition':
        return STACK_POSITION_NAMES[value as StackPosition];
      case 'qrEnabled':
        return value ? fieldValueText.on : fieldValueText.off;
      case 'widthFt':
      case 'lengthFt':
      case 'gridFt':
        return formatLength(value as number, lengthUnit);
      case 'doorSide':
        return DOOR_SIDE_NAMES[value as DoorSide];
      case 'color':
        return AREA_COLOR_NAMES[value as keyof typeof AREA_COLOR_NAMES] ?? value;
      case 'bounds': {
        const { x, y, w, h } = value as Bounds;
        const size = formatSize(w, h, lengthUnit);
        return fieldValueText.bounds(
          size,
          formatLength(x, lengthUnit),
          formatLength(y, lengthUnit),
        );
      }
      default:
        return String(value);
    }
  };
}
