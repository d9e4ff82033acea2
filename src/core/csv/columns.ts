import { readCell } from './cellFormats';
import {
  HEADER_PATTERNS,
  IMPORT_FIELDS,
  normalizeHeader,
  POSSIBLE_QUANTITY_PATTERN,
  type ImportField,
} from './headers';
import { parseQuantityCell } from './quantity';
import { isStowmapExport } from './sourceFormats';
import type { CsvTable } from './table';

export interface CsvColumn {
  index: number;
  /** Empty when the column has no header. */
  header: string;
  /** The normalized header. */
  headerKey: string;
  /** The column's first values that are not blank. */
  samples: string[];
  field: ImportField | undefined;
}

export interface ColumnMatching {
  columns: CsvColumn[];
  /** Adds each unmatched cell to the item's notes as "Header: value". */
  appendsUnmatchedColumns: boolean;
}

const SAMPLE_COUNT = 20;
/** Fields that combine several columns. Any other field reads one column. */
const COMBINING_FIELDS: readonly ImportField[] = ['location', 'tags', 'notes'];
const UNITS_OF_MEASURE = [
  'pc|pce|piece|ea|each|unit|item|count|ct|no|stk|stück|set|kit|lot|pair|pr|dozen|doz',
  'pk|pkg|pkt|pack|packet|package|box|bx|bag|sack|case|carton|bundle|bunch|pallet',
  'bottle|btl|can|jar|tin|tube|roll|spool|sheet|ream',
  'mg|g|gram|kg|kilogram|lb|pound|oz|ounce',
  'ml|l|ltr|liter|litre|tsp|tbsp|cup|pint|qt|quart|gal|gallon',
  'mm|cm|m|meter|metre|in|inch|ft|foot|feet|yd|yard',
];
const UNIT_OF_MEASURE = new RegExp(`^(?:${UNITS_OF_MEASURE.join('|')})(?:e?s)?\\.?$`, 'i');
const MONEY_MARKER = /[$€£]|\b(?:usd|eur|gbp)\b|\d[.,]\d\d$/i;
const IDENTIFIER = /^#?\d+\.?$/;

/** Leaves out columns that have neither a header nor a value. */
function listColumns({ header, rows }: CsvTable): CsvColumn[] {
  const columnCount =
    header?.cells.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const columns = Array.from({ length: columnCount }, (_, index): CsvColumn => {
    const samples: string[] = [];
    for (const row of rows) {
      const text = readCell(row.cells[index]);
      if (text !== '') samples.push(text);
      if (samples.length === SAMPLE_COUNT) break;
    }
    const headerText = readCell(header?.cells[index]);
    const headerKey = normalizeHeader(headerText);
    return { index, header: headerText, headerKey, samples, field: undefined };
  });
  return columns.filter((column) => column.header !== '' || column.samples.length > 0);
}

/** False when the values show that the header means something other than `field`. */
function hasPlausibleValues(field: ImportField, { samples }: CsvColumn): boolean {
  if (field === 'name') return !samples.every((sample) => IDENTIFIER.test(sample));
  return samples.length > 0;
}

function isUnitOfMeasureColumn({ headerKey, samples }: CsvColumn): boolean {
  return headerKey === 'unit' && samples.some((text) => UNIT_OF_MEASURE.test(text));
}

function isMoneyAmountColumn({ header, headerKey, samples }: CsvColumn): boolean {
  return headerKey === 'amount' && [header, ...samples].some((text) => MONEY_MARKER.test(text));
}

function isImplicitQuantityColumn(column: CsvColumn): boolean {
  const { headerKey, samples } = column;
  if (!POSSIBLE_QUANTITY_PATTERN.test(headerKey) || isMoneyAmountColumn(column)) return false;
  const wholeNumbers = samples.filter((text) => typeof parseQuantityCell(text) === 'number');
  return wholeNumbers.length >= samples.length / 2;
}

function findFieldColumns(field: ImportField, columns: readonly CsvColumn[]): CsvColumn[] {
  const matchesByKind = HEADER_PATTERNS[field]
    .map((pattern) => columns.filter((column) => pattern.test(column.headerKey)))
    .filter((matches) => matches.length > 0);
  if (field === 'quantity') matchesByKind.push(columns.filter(isImplicitQuantityColumn));

  const isPlausible = (column: CsvColumn): boolean => hasPlausibleValues(field, column);
  const matches = matchesByKind.find((kind) => kind.some(isPlausible)) ?? matchesByKind[0] ?? [];
  if (COMBINING_FIELDS.includes(field)) return matches;
  const bestMatch = matches.find(isPlausible) ?? matches[0];
  return bestMatch ? [bestMatch] : [];
}

/** Matches each column of `table` to the field that its header and values suggest. */
export function guessMatching(table: CsvTable): ColumnMatching {
  const columns = listColumns(table);
  const candidates = isStowmapExport(table)
    ? columns
    : columns.filter((column) => !isUnitOfMeasureColumn(column));

  for (const field of IMPORT_FIELDS) {
    // Beside a room, "Location" may be the building or the shelf, so the user decides.
    const hasAreas = columns.some((column) => column.field === 'area' && column.samples.length > 0);
    if (field === 'location' && hasAreas) continue;
    const unmatchedColumns = candidates.filter((column) => column.field === undefined);
    for (const column of findFieldColumns(field, unmatchedColumns)) column.field = field;
  }
  return { columns, appendsUnmatchedColumns: false };
}

/** Matches one column to `field`, and releases another column that held a one-column field. */
export function assignField(
  columns: readonly CsvColumn[],
  columnIndex: number,
  field: ImportField | undefined,
): CsvColumn[] {
  const isExclusive = field !== undefined && !COMBINING_FIELDS.includes(field);
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    return isExclusive && column.field === field ? { ...column, field: undefined } : column;
  });
}
