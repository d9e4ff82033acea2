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
const TOTAL_LABEL = /^\s*(?:(?:grand )?total[es]?|totaal|summe|gesamt|razem|итого):?\s*$/i;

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

/** A sheet's last row is its sum when the first text in it is "Total". */
function findTotalRow({ rows }: CsvTable): CsvRow | undefined {
  const lastRow = rows[rows.length - 1];
  const firstText = lastRow?.cells.find((cell) => cell.trim() !== '') ?? '';
  return TOTAL_LABEL.test(firstText) ? lastRow : undefined;
}

export function detectSourceFormat(table: CsvTable): SourceFormat {
  const headerCells = table.header?.cells ?? [];
  const keys = listHeaderKeys(table);
  const isRepeatedHeader = ({ cells }: CsvRow): boolean =>
    cells[0] === headerCells[0] && headerCells.every((header, index) => cells[index] === header);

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

  const totalRow = findTotalRow(table);
  const entryTypeIndex = keys.indexOf('entrytype');
  const isSortlyFolder = ({ cells }: CsvRow): boolean =>
    entryTypeIndex >= 0 && cells[entryTypeIndex]?.trim().toLowerCase() === 'folder';
  return {
    splitTags: splitPlainTags,
    pathSeparator: SPACED_PATH_SEPARATOR,
    isItemRow: (row) => row !== totalRow && !isRepeatedHeader(row) && !isSortlyFolder(row),
  };
}
