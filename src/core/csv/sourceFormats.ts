import { splitEscapedTags } from './cellFormats';
import { normalizeHeader } from './headers';
import type { CsvRow } from './rows';
import type { CsvTable } from './table';

/** The conventions of the program that wrote a file. */
interface SourceFormat {
  splitTags: (text: string) => string[];
  pathSeparator: RegExp;
  /** False for a row that describes a location, repeats the header or sums the other rows. */
  isItemRow: (row: CsvRow) => boolean;
}

/** A slash separates only between spaces, so "N/A" and "Shelf w/ tools" stay whole. */
const SPACED_PATH_SEPARATOR = / [/\\] |-?>|›/;
const HOMEBOX_HEADER = /^\s*hb\./i;
const TOTAL_LABEL =
  /^(?:(?:grand |sub[- ]?)?total[es]?(?: items| value)?|totaal|summe|gesamt|razem|итого):?$/i;
/** The line under the header of a Markdown or plain-text table. */
const HORIZONTAL_RULE = /^[-=: ]{3,}$/;

function splitPlainTags(text: string): string[] {
  return text.split(text.includes(';') ? ';' : /[,|\n]/);
}

function listHeaderKeys(table: CsvTable): string[] {
  return table.header?.cells.map(normalizeHeader) ?? [];
}

export function isStowmapExport(table: CsvTable): boolean {
  const keys = listHeaderKeys(table);
  return ['unit', 'area', 'containerlabel', 'item'].every((key) => keys.includes(key));
}

function isTotalOrRule({ cells }: CsvRow): boolean {
  const firstText = cells.find((cell) => cell.trim() !== '')?.trim() ?? '';
  return TOTAL_LABEL.test(firstText) || HORIZONTAL_RULE.test(cells.join(''));
}

export function detectSourceFormat(table: CsvTable): SourceFormat {
  const headerCells = table.header?.cells ?? [];
  const keys = listHeaderKeys(table);
  // Trimming also removes the byte order mark that concatenated files have before each header.
  const headers = headerCells.map((header) => header.trim());
  const isRepeatedHeader = ({ cells }: CsvRow): boolean =>
    cells[0]?.trim() === headers[0] &&
    headers.every((header, index) => cells[index]?.trim() === header);

  if (isStowmapExport(table)) {
    return {
      splitTags: splitEscapedTags,
      pathSeparator: SPACED_PATH_SEPARATOR,
      isItemRow: (row) => !isRepeatedHeader(row),
    };
  }

  if (headerCells.some((header) => HOMEBOX_HEADER.test(header))) {
    const urlIndex = keys.indexOf('url');
    return {
      splitTags: (text) => text.split(';'),
      pathSeparator: /\//,
      isItemRow: (row) => !isRepeatedHeader(row) && !row.cells[urlIndex]?.includes('/location/'),
    };
  }

  const entryTypeIndex = keys.indexOf('entrytype');
  const isSortlyFolder = ({ cells }: CsvRow): boolean =>
    entryTypeIndex >= 0 && cells[entryTypeIndex]?.trim().toLowerCase() === 'folder';
  return {
    splitTags: splitPlainTags,
    pathSeparator: SPACED_PATH_SEPARATOR,
    isItemRow: (row) => !isTotalOrRule(row) && !isRepeatedHeader(row) && !isSortlyFolder(row),
  };
}
