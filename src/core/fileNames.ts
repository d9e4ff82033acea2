import dayjs from 'dayjs';

export type FileFormat = 'csv' | 'zip';

/** At four bytes each, this keeps a file name below the 255 bytes that file systems allow. */
const MAX_SEGMENT_CODE_POINTS = 50;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Reduces user text to letters, digits and hyphens. Returns `fallback` if nothing is left. */
export function formatFileNameSegment(text: string, fallback: string): string {
  const words = text.replace(NON_WORD_CHARACTERS, ' ').trim();
  const segment = Array.from(words).slice(0, MAX_SEGMENT_CODE_POINTS).join('').trim();
  return segment.replaceAll(' ', '-') || fallback;
}

/** `unitName` is undefined for an export of all units. The date is in the device's time zone. */
export function formatExportFileName(
  unitName: string | undefined,
  date: Date,
  extension: FileFormat,
): string {
  const scope = unitName === undefined ? 'all' : formatFileNameSegment(unitName, 'unit');
  return `inventory-${scope}-${dayjs(date).format('YYYY-MM-DD')}.${extension}`;
}
