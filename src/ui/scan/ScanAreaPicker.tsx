import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { useInventory } from '@/hooks/useInventory';
import { describeContents } from '@/i18n/records';
import { scanToPlaceText } from '@/i18n/scan';
import type { MenuAction } from '@/ui/components';
import { AreaPicker } from '@/ui/map/AreaPicker';
import { routes } from '@/ui/navigation/routes';

/** Each caller adds the `onPress`, which depends on whether it knows the area. */
export const SCAN_TO_PLACE_ACTION: Omit<MenuAction, 'onPress'> = {
  label: scanToPlaceText.title,
  description: scanToPlaceText.description,
  icon: ScanLine,
};

interface ScanAreaPickerProps {
  unitId: string;
  onClose: () => void;
}

/** Asks for an area of the unit, and opens Scan to place for it. */
export function ScanAreaPicker({ unitId, onClose }: ScanAreaPickerProps): ReactElement {
  const inventory = useInventory();
  return (
    <AreaPicker
      isVisible
      title={scanToPlaceText.chooseArea}
      areas={inventory.listChildren(unitId, 'area')}
      describeArea={({ id }) => describeContents(inventory.getTotals(id))}
      onSelect={({ id }) => router.navigate(routes.scanToPlace(id))}
      onClose={onClose}
    />
  );
}
