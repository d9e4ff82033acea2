import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { Area } from '@/core/records';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { mapText, unitMapText } from '@/i18n/map';
import { recordText } from '@/i18n/records';
import { ActionMenu } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { useDeleteRecords } from '@/ui/records';

import { createLinkAction, listBulkEntryActions } from './unitActions';

export function AreaMenu({ area }: { area: Area }): ReactElement | null {
  const { canEdit, isOwner } = useUnitAccess(area.id);
  const deleteRecords = useDeleteRecords();
  if (!canEdit) return null;

  return (
    <ActionMenu
      label={unitMapText.areaActions(area.name)}
      title={area.name}
      actions={[
        createLinkAction(unitMapText.scanToPlace, ScanLine, routes.scanToPlace(area.id)),
        ...listBulkEntryActions(area.id),
        createLinkAction(unitMapText.printLabels, Printer, routes.labels([area.id])),
        createLinkAction(
          mapText.editArea,
          Pencil,
          routes.editLayout(area.parentId, { areaId: area.id }),
        ),
        isOwner && createLinkAction(recordText.history, History, routes.history(area.id)),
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
