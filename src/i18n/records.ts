import type { Totals } from '@/core/inventory';
import { getRecordName } from '@/core/recordFields';
import type { Container, InventoryRecord } from '@/core/records';
import { countRecords } from '@/core/totals';

import { formatCount, formatNumber } from './counts';
import { STACK_POSITION_NAMES } from './directions';

export const LOCATION_SEPARATOR = ' › ';

export const recordText = {
  unnamedItem: 'Unnamed item',
  photo: 'photo',
  unsorted: 'Unsorted',
  empty: 'Empty',
  quantity: (quantity: number) => `×${formatNumber(quantity)}`,
  viewOnly: 'View only',
  viewOnlyMessage:
    'This unit is shared with you to view. Ask its owner if you need to make changes.',
  missingTitle: 'This is no longer here',
  missingMessage: 'It was deleted, or its unit is no longer shared with you.',
  goBack: 'Go back',
  noUnitTitle: 'Create a unit first',
  noUnitMessage: 'Everything you add lives in a unit: a storage unit, garage, attic or closet.',
  createUnit: 'Create a unit',
  history: 'History',
  notes: 'Notes',
};

export const locationText = {
  where: 'Where',
  elsewhere: 'Somewhere else…',
  pickerTitle: 'Choose a location',
  search: 'Search locations',
  recent: 'Recent',
  noMatchTitle: 'No location found',
  noMatchMessage: 'Try an area’s name or a Label ID.',
  noDestinationMessage:
    'Things in a shared unit can only move within it. Select from one unit at a time.',
  storedIn: (unitName: string) => `Stored in ${unitName}`,
  notPlaced: 'Not on the map yet',
  openContainer: (labelId: string) => `Open container ${labelId}`,
  showOnMap: 'Show on map',
  move: 'Move…',
  moveSubject: (name: string, quantity?: number) =>
    quantity === undefined ? name : `${formatNumber(quantity)} × ${name}`,
  moveTitle: (subject: string) => `Move ${subject}`,
  moved: (subject: string, destination: string) => `Moved ${subject} to ${destination}`,
};

export const deleteText = {
  title: (subject: string) => `Delete ${subject}?`,
  contents: (contents: string) => `Inside: ${contents}.`,
  keptIn: (destination: string) => `If you keep the contents, they move to ${destination}.`,
  keptOneLevelUp: 'If you keep the contents, they move up a level.',
  keepContents: 'Keep the contents',
  deleteEverything: 'Delete everything',
  deleted: (subject: string) => `Deleted ${subject}`,
};

export const selectionText = {
  select: 'Select',
  selectAll: 'Select all',
  selectedCount: (count: number) => `${formatNumber(count)} selected`,
  move: 'Move',
  tag: 'Tag',
  printLabels: 'Labels',
};

export const tagText = {
  tags: 'Tags',
  placeholder: 'Add a tag',
  addTyped: 'Add tag',
  add: (tag: string) => `Add tag ${tag}`,
  remove: (tag: string) => `Remove tag ${tag}`,
  required: 'Type or choose a tag.',
  sheetTitle: (subject: string) => `Tag ${subject}`,
  apply: 'Apply tags',
  tagged: (subject: string) => `Tagged ${subject}`,
  filter: 'Filter by tag',
  all: 'All tags',
  more: 'More tags',
};

/** Like `getRecordName`, with a placeholder for a photo and for an item without a name. */
export function getDisplayName(record: InventoryRecord): string {
  return record.type === 'photo'
    ? recordText.photo
    : getRecordName(record) || recordText.unnamedItem;
}

/** The displayed parts of a `RecordLocation`, or of a location that is not stored yet. */
export interface LocationNames {
  unit: { name: string };
  area?: { name: string; color?: string };
  container?: { labelId: string };
}

/** Returns "Camping", "Unsorted" or "Unit 214 › Camping". The container is not included. */
export function getLocationName(
  { unit, area }: LocationNames,
  { includesUnit = false } = {},
): string {
  const areaName = area?.name ?? recordText.unsorted;
  return includesUnit ? `${unit.name}${LOCATION_SEPARATOR}${areaName}` : areaName;
}

/** Returns the innermost part of `location`: "B-14", "Camping" or "Unsorted". */
export function getDestinationName(location: LocationNames): string {
  return location.container?.labelId ?? getLocationName(location);
}

type ContentCounts = Pick<Totals, 'areaCount' | 'containerCount' | 'itemCount'>;

/** Returns "3 containers, 37 items", or "Empty" when every count is zero. */
export function describeContents({ areaCount, containerCount, itemCount }: ContentCounts): string {
  const parts = [
    areaCount > 0 && formatCount(areaCount, 'area'),
    containerCount > 0 && formatCount(containerCount, 'container'),
    itemCount > 0 && formatCount(itemCount, 'item'),
  ];
  return parts.filter(Boolean).join(', ') || recordText.empty;
}

/** Returns "Top of stack · 12 items". */
export function describeContainer({ stackPosition }: Container, itemCount: number): string {
  const contents = describeContents({ areaCount: 0, containerCount: 0, itemCount });
  return stackPosition ? `${STACK_POSITION_NAMES[stackPosition]} · ${contents}` : contents;
}

/** Names one record and counts several. */
export function describeRecords(records: readonly InventoryRecord[]): string {
  const [firstRecord] = records;
  if (firstRecord && records.length === 1) return getDisplayName(firstRecord);
  return describeContents(countRecords(records));
}
