import type { ImportField } from '@/core/csv/headers';
import { RECORD_TYPES, type InventoryRecord } from '@/core/records';

import { formatCount, formatNumber } from './counts';
import { formatDateTime } from './dates';

const MAX_LISTED_NAMES = 5;

/** Returns "A, B, C, D, E and 3 more". */
export function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const otherCount = names.length - MAX_LISTED_NAMES;
  return otherCount > 0 ? `${listedNames} and ${formatNumber(otherCount)} more` : listedNames;
}

export const IMPORT_FIELD_TEXT: Record<ImportField, { name: string; hint?: string }> = {
  name: { name: 'Item name' },
  quantity: { name: 'Quantity', hint: 'A blank cell counts as 1' },
  unit: { name: 'Unit', hint: 'A storage unit, garage or attic' },
  area: { name: 'Area', hint: 'A room, shelf or corner' },
  container: { name: 'Container', hint: 'The Label ID on the box' },
  location: { name: 'Location', hint: 'An area, or a path such as Garage / Box 4' },
  tags: { name: 'Tags' },
  notes: { name: 'Notes' },
  value: { name: 'Value', hint: 'What one piece is worth' },
};

export const importText = {
  title: 'Import',
  introduction: 'Everything you import is added as a copy. What you already have stays as it is.',
  csvTitle: 'Spreadsheet (CSV)',
  csvDescription: 'Your own list, or an export from Stowmap, Homebox, Sortly, Shelf or Snipe-IT',
  backupTitle: 'Stowmap backup (ZIP)',
  backupDescription: 'Units with their maps, containers, items and photos',
  fileType: 'Kind of file',
  exampleTitle: 'For example',
  exampleColumns: [
    { header: 'Item', cells: ['Lantern', 'Wine glass'] },
    { header: 'Qty', cells: ['2', '8'] },
    { header: 'Area', cells: ['Camping', 'Kitchen'] },
    { header: 'Box', cells: ['B-14', 'K-7'] },
  ],
  exampleHint:
    'Only the item’s name is needed. You check every column and row before anything is saved.',
  chooseFile: 'Choose file',
  reading: 'Reading the file…',
  failedTitle: 'Nothing was imported',
};

export const matchingText = {
  title: 'Match columns',
  describeFile: (fileName: string, rowCount: number) =>
    `${fileName} · ${formatCount(rowCount, 'row')}`,
  hasHeader: 'The file has column names',
  describeHeader: (lineNumber: number, titleRowCount: number) =>
    titleRowCount === 0
      ? `On line ${lineNumber}`
      : `On line ${lineNumber}, after ${formatCount(titleRowCount, 'title row')}`,
  unnamedColumn: (index: number) => `Column ${index + 1}`,
  emptyColumn: 'Empty',
  notImported: 'Not imported',
  addedToNotes: 'Added to notes',
  chooseField: (columnName: string) => `What is in “${columnName}”?`,
  nameRequired: 'Tap the column that holds your items’ names and choose Item name.',
  appendUnmatched: 'Add the other columns to the notes',
  preview: 'Preview',
  checking: 'Checking the rows…',
};

export const reviewText = {
  title: 'Preview',
  rowsWithoutUnit: 'Rows without a unit',
  goesTo: { new: 'Goes to a new unit', existing: 'Goes to an existing unit' },
  destinationKinds: { new: 'New unit', existing: 'Existing unit' },
  defaultUnitName: 'Imported items',
  chooseDestination: 'Where should these go?',
  rejected: (count: number) => `${formatCount(count, 'row')} can’t be imported`,
  noRowsAdvice:
    'Check how the columns are matched, or fix these lines in your file and choose it again.',
  checkColumns: 'Check the columns',
  showAll: 'Show all',
  rejection: (lineNumber: number, reason: string) => `Line ${lineNumber}: ${reason}`,
  selected: (count: number, totalCount: number) =>
    count === totalCount
      ? formatCount(count, 'item')
      : `${formatNumber(count)} of ${formatCount(totalCount, 'item')}`,
  selectAll: 'Select all',
  selectNone: 'Select none',
  reuseContainers: 'Put these in my existing containers',
  duplicateLabels: (labelIds: readonly string[], isReused: boolean) =>
    `You already have ${formatNames(labelIds)}.` +
    (isReused ? '' : ' While this is off, separate copies are added.'),
  noFloorTitle: 'No free floor left',
  noFloor: (areaNames: readonly string[]) =>
    `What belongs in ${formatNames(areaNames)} goes to Unsorted.`,
  unreadableValues: (count: number) =>
    `The value in ${formatCount(count, 'row')} isn’t a clear amount, so it is kept in the notes.`,
  unitLimitAdvice: 'Change where the items go, or untick some units.',
  itemLimitAdvice: 'Untick some units or items.',
  save: (count: number) => `Import ${formatCount(count, 'item')}`,
  saving: 'Importing…',
};

export const restoreText = {
  title: 'Restore backup',
  describeBackup: (createdAt: string) => `Backed up: ${formatDateTime(createdAt)}`,
  units: 'Units to restore',
  limitAdvice: 'Untick some units, or make room first.',
  copyNotice:
    'Each unit comes back as a separate copy with new QR codes, so its labels need printing again.',
  omittedPhotos: (count: number) =>
    `This backup was made without ${formatCount(count, 'photo')} that couldn’t be downloaded.`,
  restore: (count: number) => `Restore ${formatCount(count, 'unit')}`,
  restoring: 'Restoring…',
};

function describeRecordCounts(records: readonly InventoryRecord[]): string {
  return RECORD_TYPES.flatMap((type) => {
    const count = records.filter((record) => record.type === type).length;
    return count > 0 ? formatCount(count, type) : [];
  }).join(', ');
}

export const importResultText = {
  titles: { csv: 'Import finished', zip: 'Backup restored' },
  added: (records: readonly InventoryRecord[]) => `Added ${describeRecordCounts(records)}.`,
  labelsTitle: 'Print new labels',
  labels: {
    csv: 'Each new container has its own QR code. Labels that you printed before won’t open it.',
    zip: 'Restored containers have new QR codes, so their labels need printing again.',
  },
  printLabels: 'Print labels',
};
