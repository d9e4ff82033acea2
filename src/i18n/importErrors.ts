import { BackupError, type BackupErrorCode } from '@/core/backup/backupError';
import { MAX_MANIFEST_BYTES } from '@/core/backup/manifest';
import { CsvError, type CsvProblem } from '@/core/csv/csvError';
import type { RejectionReason } from '@/core/csv/rowReader';
import { MAX_COLUMN_COUNT } from '@/core/csv/rows';
import { CodedError } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import { BYTES_PER_MEGABYTE } from '@/core/plans';

import { formatCount, formatNumber } from './counts';
import { describeError } from './errors';

const CSV_SIZE_LIMIT = `${LIMITS.csvBytes / BYTES_PER_MEGABYTE} MB`;
const SPLIT_FILE = 'Split it into smaller files and import them one by one.';
const USE_ANOTHER_BACKUP = 'Choose another copy of the backup, or make a new one.';

export const BACKUP_SIZE_LIMIT_TEXT =
  `A backup can hold at most ${LIMITS.zipBytes / BYTES_PER_MEGABYTE / 1000} GB, ` +
  `with up to ${MAX_MANIFEST_BYTES / BYTES_PER_MEGABYTE} MB of text.`;

function describeLength(subject: string, maxLength: number): string {
  return `${subject} is longer than ${formatCount(maxLength, 'character')}`;
}

export const REJECTION_TEXT: Record<RejectionReason, string> = {
  missing_name: 'No item name',
  not_an_item: 'A heading, location or total, not an item',
  extra_cells: 'More cells than columns. Put text with commas in quotation marks',
  stray_quote: 'A quotation mark is out of place. Remove it, or write it twice inside quoted text',
  invalid_quantity: 'The quantity must be a whole number, 0 or more',
  ambiguous_quantity: 'The quantity can be read two ways. Write it without a comma or point',
  quantity_too_large: `The quantity is over ${formatNumber(LIMITS.quantity)}`,
  name_too_long: describeLength('The name', LIMITS.nameLength),
  location_too_long: describeLength('The unit or area name', LIMITS.nameLength),
  label_too_long: describeLength('The Label ID', LIMITS.labelIdLength),
  notes_too_long: describeLength('The note', LIMITS.notesLength),
  tag_too_long: describeLength('A tag', LIMITS.tagLength),
  too_many_tags: `More than ${LIMITS.tagCount} tags`,
};

export function describeCsvProblem(problem: CsvProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'This file has no rows to import. Choose another file.';
    case 'too_large':
      return `This file is larger than ${CSV_SIZE_LIMIT}. ${SPLIT_FILE}`;
    case 'too_many_rows':
      return `This file has more than ${formatCount(LIMITS.csvRowCount, 'row')}. ${SPLIT_FILE}`;
    case 'too_many_columns':
      return `This file has more than ${formatCount(MAX_COLUMN_COUNT, 'column')}. Remove the ones that you don’t need and choose the file again.`;
    case 'workbook':
      return 'This looks like an Excel or Numbers workbook, or a ZIP file. Open your spreadsheet, save or export it as CSV, and choose that file.';
    case 'not_text':
      return 'This looks like a picture or a document, not a CSV file. Save your list as CSV in a spreadsheet app, and choose that file.';
    case 'invalid_encoding':
      return 'Some letters in this file are damaged or in another encoding. Open it in a spreadsheet app, check the letters, save it as “CSV UTF-8”, and choose that file.';
    case 'unclosed_quote':
      return `A quotation mark on line ${problem.lineNumber} is out of place or never closed. Fix that line and choose the file again.`;
    case 'row_too_long':
      return `Line ${problem.lineNumber} is too long. Look for a quotation mark that is never closed, or notes over ${formatCount(LIMITS.notesLength, 'character')}.`;
  }
}

const BACKUP_ERROR_TEXT: Record<BackupErrorCode, string> = {
  too_large: `This file is too large. ${BACKUP_SIZE_LIMIT_TEXT}`,
  unreadable_archive:
    'This isn’t a ZIP file, or it was cut short. If you copied or downloaded it, do that again.',
  not_a_backup: 'This isn’t a Stowmap backup. Choose a ZIP file that you made with Export.',
  newer_version: 'This backup was made by a newer Stowmap. Update the app and try again.',
  invalid_manifest: `This backup’s list of contents is damaged. ${USE_ANOTHER_BACKUP}`,
  dangling_reference: `This backup refers to something that it doesn’t hold. ${USE_ANOTHER_BACKUP}`,
  unsafe_path: `This ZIP file has a file name that points outside it. ${USE_ANOTHER_BACKUP}`,
  unexpected_entry: `Other files were added to this backup after it was made. ${USE_ANOTHER_BACKUP}`,
  missing_photo: `A photo is missing from this backup. ${USE_ANOTHER_BACKUP}`,
  corrupt_photo: `A photo in this backup is damaged. ${USE_ANOTHER_BACKUP}`,
  photo_write_failed:
    'A photo couldn’t be saved. Free up space on this phone and try again. If there is space, the photo is damaged.',
};

export function describeImportError(error: unknown): string {
  if (error instanceof CsvError) return describeCsvProblem(error.problem);
  if (error instanceof BackupError) return BACKUP_ERROR_TEXT[error.code];
  if (error instanceof CodedError) return describeError(error);
  return 'This file couldn’t be read. Check that it is on this phone and that the phone has free space, then try again.';
}
