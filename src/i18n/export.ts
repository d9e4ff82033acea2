import { BackupError } from '@/core/backup/backupError';
import type { Totals } from '@/core/inventory';
import { BYTES_PER_MEGABYTE } from '@/core/plans';

import { formatCount, formatNumber } from './counts';
import { formatNames } from './import';
import { BACKUP_SIZE_LIMIT_TEXT } from './importErrors';

export const exportText = {
  title: 'Export',
  units: 'What to export',
  allUnits: 'All units',
  viewOnlyUnits: 'Units that you can only view aren’t included.',
  viewOnlyTitle: 'This unit can’t be exported',
  viewOnlyMessage: 'It is shared with you to view only. Ask its owner for a copy.',
  format: 'Format',
  csvTitle: 'Spreadsheet (CSV)',
  csvDescription: 'One row per item, with its location, quantity, tags and notes',
  zipTitle: 'Backup (ZIP)',
  zipDescription: 'Everything, including maps, values and photos',
  paidOnly: 'ZIP backup and restore come with Plus and Premium.',
  export: { csv: 'Export CSV', zip: 'Export ZIP' },
  exporting: 'Exporting…',
  describeContents: {
    csv: ({ itemCount }: Totals) => formatCount(itemCount, 'item'),
    zip: describeBackupContents,
  },
  emptyTitle: 'Nothing to export yet',
  emptyMessage: 'Create a unit and add a few items first.',
  createUnit: 'Create a unit',
  failedTitle: 'Nothing was exported',
  missingPhotosTitle: (count: number) => `${formatCount(count, 'photo')} couldn’t be downloaded`,
  missingPhotosMessage: (recordNames: readonly string[]) =>
    `They belong to ${formatNames(recordNames)}. For a complete backup, connect to the internet, let the phone that took them sync, and try again.`,
  omitPhotos: 'Back up without them',
};

/** Returns "412 items · 37 photos, 21 MB". */
export function describeBackupContents({ itemCount, photoCount, photoBytes }: Totals): string {
  const items = formatCount(itemCount, 'item');
  const megabytes = formatNumber(Math.ceil(photoBytes / BYTES_PER_MEGABYTE));
  return photoCount === 0
    ? items
    : `${items} · ${formatCount(photoCount, 'photo')}, ${megabytes}\u00a0MB`;
}

export function describeExportError(error: unknown): string {
  return error instanceof BackupError && error.code === 'too_large'
    ? `${BACKUP_SIZE_LIMIT_TEXT} Export one unit at a time.`
    : 'The file couldn’t be saved or shared. Your inventory is safe. Check that this phone has free space, then try again.';
}
