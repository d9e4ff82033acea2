import type { LayoutProblem } from '@/core/layoutRules';
import type { LengthUnit } from '@/core/measurement';
import type { AREA_COLORS } from '@/core/records';

import { formatCount } from './counts';

const MIN_AREA_TEXT: Record<LengthUnit, string> = { feet: '1 sq ft', metres: '0.093 m²' };

export const mapText = {
  map: 'Map',
  door: 'Door',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showWholeUnit: 'Show the whole unit',
  needsFixing: 'Needs fixing',
  layoutProblem: (count: number) =>
    count === 1 ? '1 area doesn’t fit after a sync.' : `${count} areas don’t fit after a sync.`,
  fixLayout: 'Fix layout',
  addArea: 'Add area',
  editArea: 'Edit area',
  deleteArea: 'Delete area',
  editLayout: 'Edit layout',
};

export const unitMapText = {
  search: 'Search this unit',
  expandList: 'Expand the list',
  collapseList: 'Show the map',
  addContainer: 'Add container',
  addItem: 'Add item',
  emptyTitle: 'No areas yet',
  emptyMessage: 'Add one for each shelf, stack or corner.',
  emptyViewOnlyMessage: 'This unit hasn’t been mapped.',
  areaActions: (name: string) => `Actions for ${name}`,
  showContents: (labelId: string) => `Show the contents of ${labelId}`,
  hideContents: (labelId: string) => `Hide the contents of ${labelId}`,
  totalValue: (amount: string) => `Total value ${amount}`,
  tagValue: (amount: string) => `Value with this tag ${amount}`,
  noTags: 'No item here has a tag yet.',
  closeFilter: 'Close the tag filter',
  printLabels: 'Print labels',
  report: 'Report',
  export: 'Export',
  sharing: 'Sharing',
};

export const layoutEditorText = {
  emptyTitle: 'No areas yet',
  emptyHint: 'Add a shelf, stack or corner',
  noSelectionTitle: 'Choose an area',
  noSelectionHint: 'Or drag one to move it',
  areaSummary: (size: string, grid: string) => `${size} · snaps to ${grid}`,
  editAreaNamed: (name: string) => `Edit ${name}`,
  noFreeFloor: 'There is no free floor left. Make another area smaller first.',
  repairProposed: (count: number) =>
    `Moved ${formatCount(count, 'area')} to the nearest free floor. Tap Done to keep this.`,
  saved: 'Layout saved',
  newArea: 'New area',
  name: 'Name',
  namePlaceholder: 'Back shelves',
  color: 'Colour',
  width: 'Width',
  length: 'Length',
  fromLeft: 'From the left',
  fromTop: 'From the top',
  add: 'Add',
  apply: 'Apply',
};

export const AREA_COLOR_NAMES: Record<(typeof AREA_COLORS)[number], string> = {
  '#5B8DEF': 'Blue',
  '#2E9E4F': 'Green',
  '#E4572E': 'Orange',
  '#B15BEF': 'Purple',
  '#E0A800': 'Yellow',
  '#0F9BB0': 'Teal',
};

/** The one count that fits in an area on the map: its items, or else its containers. */
export function summarizeAreaContents({ itemCount = 0, containerCount = 0 } = {}): string {
  if (itemCount > 0) return formatCount(itemCount, 'item');
  return containerCount > 0 ? formatCount(containerCount, 'container') : 'No items';
}

const MAX_QUOTED_NAME_LENGTH = 40;

function abbreviateName(name: string): string {
  const prefix = Array.from(name).slice(0, MAX_QUOTED_NAME_LENGTH).join('');
  return prefix === name ? name : `${prefix}…`;
}

export function describeLayoutProblem(
  problem: LayoutProblem,
  areas: readonly { id: string; name: string }[],
  lengthUnit: LengthUnit,
): string {
  const quoteName = (areaId: string): string =>
    `“${abbreviateName(areas.find(({ id }) => id === areaId)?.name ?? '')}”`;
  const name = quoteName(problem.areaId);
  switch (problem.code) {
    case 'overlap':
      return `${name} would overlap ${quoteName(problem.otherAreaId)}.`;
    case 'outside_unit':
      return `${name} would go through a wall.`;
    case 'too_small':
      return `${name} would be smaller than ${MIN_AREA_TEXT[lengthUnit]}.`;
  }
}
