import type { DoorSide } from '@/core/records';
import type { UnitAccess } from '@/db/documents';

import { formatCount } from './counts';

export const unitsText = {
  title: 'Units',
  settings: 'Settings',
  addUnit: 'Add unit',
  emptyTitle: 'Create your first unit.',
  emptyMessage: 'A storage unit, garage, attic or closet. Map it once, then find anything in it.',
  import: 'Import from a file',
  firstSync: 'Getting your inventory… Units from your other devices will appear here.',
  recentlyAdded: 'Recently added',
  summary: (size: string, itemCount: number) => `${size} · ${formatCount(itemCount, 'item')}`,
  noAreas: 'No areas yet',
  floorUsed: (percent: number) =>
    `${percent < 1 ? 'Under 1' : Math.round(percent)}% of the floor used`,
  deviceOnly: 'On this phone only',
  shared: (access: UnitAccess, memberCount: number) =>
    ({
      owner: `Shared with ${formatCount(memberCount, 'person', 'people')}`,
      edit: 'Shared · can edit',
      view: 'Shared · view only',
    })[access],
};

export const unitEditorText = {
  newTitle: 'New unit',
  editTitle: 'Edit unit',
  name: 'Name',
  namePlaceholder: 'Unit 214, Garage, Attic…',
  commonSizes: 'Common sizes',
  width: 'Width',
  length: 'Length',
  grid: 'Grid spacing',
  gridHint: 'Areas snap to this grid when you drag them.',
  doorSide: 'Door',
  noPreview: 'Enter a size to see the floor.',
  delete: 'Delete unit',
};

export const DOOR_SIDE_NAMES: Record<DoorSide, string> = {
  top: 'Top',
  right: 'Right',
  bottom: 'Bottom',
  left: 'Left',
};

export const resizePreviewText = {
  title: 'Resize preview',
  oldOutline: (size: string) => `Now ${size}`,
  newOutline: (size: string) => `After ${size}`,
  valid: 'Your areas shrink to fit the new size. Nothing overlaps.',
  invalidHint: 'Choose a larger size, or change that area in Edit layout first.',
  gridRefined: (grid: string) => `The grid becomes ${grid} so that areas keep their proportions.`,
  oldSize: (size: string) => `Was ${size}`,
  doesNotFit: 'Won’t fit',
  changeSize: 'Change size',
};
