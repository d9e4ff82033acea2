import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import type { RecordLocation } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { unitMapText } from '@/i18n/map';
import { recordText, selectionText, tagText } from '@/i18n/records';
import { unitEditorText } from '@/i18n/units';
import { ActionMenu } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { SCAN_TO_PLACE_ACTION, ScanAreaPicker } from '@/ui/scan/ScanAreaPicker';

import { createLinkAction, listBulkAddActions } from './unitActions';

interface UnitMenuProps {
  /** The destination of the actions that add or place records. */
  location: RecordLocation;
  onSelect: () => void;
  onFilter: () => void;
}

export function UnitMenu({
  location: { unit, area, container },
  onSelect,
  onFilter,
}: UnitMenuProps): ReactElement {
  const { canEdit, isOwner } = useUnitAccess(unit.id);
  const { formatMoney } = useCurrency();
  const inventory = useInventory();
  const { areaCount, containerCount, itemCount, valueCents } = inventory.getTotals(unit.id);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);

  function startScanToPlace(): void {
    if (area) router.navigate(routes.scanToPlace(area.id));
    else setIsAreaPickerOpen(true);
  }

  const addActions = listBulkAddActions((area ?? unit).id, container?.id);
  const organizeActions = [
    areaCount > 0 && { ...SCAN_TO_PLACE_ACTION, onPress: startScanToPlace },
    containerCount + itemCount > 0 && {
      label: selectionText.select,
      icon: ListChecks,
      onPress: onSelect,
    },
  ];
  const outputActions = [
    createLinkAction(unitMapText.printLabels, Printer, routes.labels([unit.id])),
    {
      ...createLinkAction(unitMapText.report, FileText, routes.unitReport(unit.id)),
      description: valueCents > 0 ? unitMapText.totalValue(formatMoney(valueCents)) : undefined,
    },
    createLinkAction(unitMapText.export, FileOutput, routes.export(unit.id)),
  ];

  return (
    <>
      <ActionMenu
        title={unit.name}
        actions={[
          ...(canEdit ? addActions : []),
          'separator',
          ...(canEdit ? organizeActions : []),
          itemCount > 0 && { label: tagText.filter, icon: Tag, onPress: onFilter },
          'separator',
          ...(canEdit ? outputActions : []),
          'separator',
          canEdit && createLinkAction(unitEditorText.editTitle, Pencil, routes.editUnit(unit.id)),
          createLinkAction(unitMapText.sharing, Users, routes.unitSharing(unit.id)),
          isOwner && createLinkAction(recordText.history, RotateCcwClock, routes.history()),
        ]}
      />
      {isAreaPickerOpen && (
        <ScanAreaPicker unitId={unit.id} onClose={() => setIsAreaPickerOpen(false)} />
      )}
    </>
  );
}
