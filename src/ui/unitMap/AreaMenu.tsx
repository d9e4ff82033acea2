import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Area } from '@/core/records';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { mapText, unitMapText } from '@/i18n/map';
import { recordText } from '@/i18n/records';
import { ActionMenu } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { useDeleteRecords } from '@/ui/records';
import { SCAN_TO_PLACE_ACTION } from '@/ui/scan/ScanAreaPicker';

import { createLinkAction, listBulkAddActions } from './unitActions';

export function AreaMenu({ area }: { area: Area }): ReactElement | null {
  const { canEdit, isOwner } = useUnitAccess(area.id);
  const deleteRecords = useDeleteRecords();
  if (!canEdit) return null;

  return (
    <ActionMenu
      label={unitMapText.areaActions(area.name)}
      title={area.name}
      actions={[
        ...listBulkAddActions(area.id),
        'separator',
        { ...SCAN_TO_PLACE_ACTION, onPress: () => router.navigate(routes.scanToPlace(area.id)) },
        createLinkAction(unitMapText.printLabels, Printer, routes.labels([area.id])),
        'separator',
        createLinkAction(
          mapText.editArea,
          Pencil,
          routes.editLayout(area.parentId, { areaId: area.id }),
        ),
        isOwner && createLinkAction(recordText.history, RotateCcwClock, routes.history(area.id)),
        {
          label: mapText.deleteArea,
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteRecords.run([area]),
        },
      ]}
    />
  );
}
