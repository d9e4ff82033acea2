import type { Href } from 'expo-router';

import type { PlanLimitName } from '@/core/plans';

function buildHref(pathname: string, params: Record<string, string | undefined> = {}): Href {
  const definedEntries = Object.entries(params).filter(([, value]) => value !== undefined);
  return { pathname, params: Object.fromEntries(definedEntries) };
}

/** One builder per route: `router.navigate(routes.item(item.id))`. */
export const routes = {
  units: () => buildHref('/'),
  scan: () => buildHref('/scan'),

  newUnit: () => buildHref('/unit/new'),
  /** `highlightId` is the id of any record in the unit. */
  unit: (id: string, highlightId?: string) => buildHref('/unit/[id]', { id, highlightId }),
  editUnit: (id: string) => buildHref('/unit/[id]/edit', { id }),
  editLayout: (id: string, params: { areaId?: string; action?: 'add' | 'fix' } = {}) =>
    buildHref('/unit/[id]/layout', { id, ...params }),
  unitSearch: (id: string) => buildHref('/unit/[id]/search', { id }),
  unitReport: (id: string) => buildHref('/unit/[id]/report', { id }),
  unitSharing: (id: string) => buildHref('/unit/[id]/sharing', { id }),
  scanToPlace: (areaId: string) => buildHref('/area/[id]/scan', { id: areaId }),

  newItem: (parentId?: string) => buildHref('/item/new', { parentId }),
  item: (id: string) => buildHref('/item/[id]', { id }),
  editItem: (id: string) => buildHref('/item/[id]/edit', { id }),
  unnamedItems: () => buildHref('/item/unnamed'),
  rapidCapture: (parentId?: string) => buildHref('/item/capture', { parentId }),
  listEntry: (parentId?: string) => buildHref('/item/list', { parentId }),
  photo: (id: string) => buildHref('/photo/[id]', { id }),

  newContainer: (parentId?: string) => buildHref('/container/new', { parentId }),
  container: (id: string) => buildHref('/container/[id]', { id }),
  editContainer: (id: string) => buildHref('/container/[id]/edit', { id }),
  bulkContainers: (parentId?: string) => buildHref('/container/bulk', { parentId }),
  /** `recordIds` are ids of units, areas or containers. */
  labels: (recordIds: readonly string[]) =>
    buildHref('/labels', { recordIds: recordIds.join(',') }),

  import: () => buildHref('/import'),
  export: (unitId?: string) => buildHref('/export', { unitId }),

  welcome: () => buildHref('/welcome'),
  signIn: () => buildHref('/sign-in'),
  settings: () => buildHref('/settings'),
  plans: (limit?: PlanLimitName) => buildHref('/plans', { limit }),
  history: (recordId?: string) => buildHref('/history', { recordId }),
  historyEntry: (id: string) => buildHref('/history/[id]', { id }),
  sync: () => buildHref('/sync'),
  conflicts: () => buildHref('/sync/conflicts'),
  unsynced: () => buildHref('/sync/unsynced'),
  deviceBackup: (id: string) => buildHref('/backup/[id]', { id }),
};
