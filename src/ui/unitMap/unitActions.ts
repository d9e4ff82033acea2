import { router, type Href } from 'expo-router';

import { mapText } from '@/i18n/map';
import type { Action, IconComponent, MenuAction } from '@/ui/components';
import { createBulkContainersAction } from '@/ui/containers/bulkContainersAction';
import { listBulkEntryActions } from '@/ui/items/bulkEntryActions';
import { routes } from '@/ui/navigation/routes';

export function createLinkAction(label: string, icon: IconComponent, href: Href): MenuAction {
  return { label, icon, onPress: () => router.navigate(href) };
}

export function createAddAreaAction(unitId: string): Action {
  return {
    label: mapText.addArea,
    onPress: () => router.navigate(routes.editLayout(unitId, { action: 'add' })),
  };
}

/** The ways to add many containers to `containerParentId`, and many items to `itemParentId`. */
export function listBulkAddActions(
  containerParentId: string,
  itemParentId = containerParentId,
): MenuAction[] {
  return [
    createBulkContainersAction(containerParentId, router.navigate),
    ...listBulkEntryActions(itemParentId, router.navigate),
  ];
}
