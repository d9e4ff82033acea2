import { router, type Href } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import ListPlus from 'lucide-react-native/icons/list-plus';

import { mapText, unitMapText } from '@/i18n/map';
import type { Action, IconComponent, MenuAction } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export function createLinkAction(label: string, icon: IconComponent, href: Href): MenuAction {
  return { label, icon, onPress: () => router.push(href) };
}

export function createAddAreaAction(unitId: string): Action {
  return {
    label: mapText.addArea,
    onPress: () => router.push(routes.editLayout(unitId, { action: 'add' })),
  };
}

/** The ways to add many containers to `groupId`, and many items to `itemParentId`. */
export function listBulkEntryActions(groupId: string, itemParentId = groupId): MenuAction[] {
  return [
    createLinkAction(unitMapText.bulkContainers, Boxes, routes.bulkContainers(groupId)),
    createLinkAction(unitMapText.rapidCapture, Camera, routes.rapidCapture(itemParentId)),
    createLinkAction(unitMapText.listEntry, ListPlus, routes.listEntry(itemParentId)),
  ];
}
