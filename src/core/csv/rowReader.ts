import { checkValueCents, isLongerThan } from '../fieldRules';
import { LIMITS } from '../limits';
import { parseMoney } from '../money';
import type { ItemFields } from '../records';
import { normalizeTags } from '../tags';
import { readCell } from './cellFormats';
import type { ColumnMatching, CsvColumn } from './columns';
import type { ImportField } from './headers';
import { parseQuantityCell, type QuantityProblem } from './quantity';
import type { CsvRow } from './rows';
import { detectSourceFormat } from './sourceFormats';
import type { CsvTable } from './table';

/** Each name is empty when the file gives none. */
export interface RowLocation {
  unitName: string;
  areaName: string;
  containerLabel: string;
}

export interface ImportRow extends RowLocation, ItemFields {
  lineNumber: number;
  /** The value cell is not an amount of money, so its text was added to the notes. */
  hasUnreadableValue: boolean;
}

export type RejectionReason =
  | QuantityProblem
  | 'missing_name'
  | 'not_an_item'
  | 'extra_cells'
  | 'stray_quote'
  | 'name_too_long'
  | 'location_too_long'
  | 'label_too_long'
  | 'notes_too_long'
  | 'tag_too_long'
  | 'too_many_tags';

const NO_VALUE_MARKER = /^(?:[-–—?]+|#?n\/?a|none|null|unknown|tbd)$/i;

function findExceededLimit(row: ImportRow): RejectionReason | undefined {
  const { nameLength, labelIdLength, notesLength, tagCount, tagLength } = LIMITS;
  if (isLongerThan(row.name, nameLength)) return 'name_too_long';
  if (isLongerThan(row.unitName, nameLength)) return 'location_too_long';
  if (isLongerThan(row.areaName, nameLength)) return 'location_too_long';
  if (isLongerThan(row.containerLabel, labelIdLength)) return 'label_too_long';
  if (isLongerThan(row.notes, notesLength)) return 'notes_too_long';
  if (row.tags.length > tagCount) return 'too_many_tags';
  return row.tags.some((tag) => isLongerThan(tag, tagLength)) ? 'tag_too_long' : undefined;
}

/** Returns null for a blank cell and undefined for text that is not a valid amount. */
function parseValueCell(text: string): number | null | undefined {
  if (text === '' || NO_VALUE_MARKER.test(text)) return null;
  const valueCents = parseMoney(text.normalize('NFKC'));
  return valueCents === undefined || checkValueCents(valueCents) ? undefined : valueCents;
}

/** Tags, quantities and values repeat from row to row, so each distinct cell is parsed once. */
function memoizeParser<Result>(parse: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = parse(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}

function readColumn(cells: readonly string[], column: CsvColumn | undefined): string {
  return column ? readCell(cells[column.index]) : '';
}

function appendLine(text: string, line: string): string {
  return text === '' || line === '' ? text + line : `${text}\n${line}`;
}

function formatLabeledCell(cells: readonly string[], column: CsvColumn | undefined): string {
  const text = readColumn(cells, column);
  return text !== '' && column?.header ? `${column.header}: ${text}` : text;
}

/** The last of several segments is the container, unless the row names one in its own column. */
function applyLocationPath(row: ImportRow, segments: readonly string[]): void {
  const path = [row.areaName, ...segments.map((segment) => segment.trim())].filter(Boolean);
  if (row.containerLabel === '' && path.length > 1) row.containerLabel = path.pop() ?? '';
  row.areaName = path.join(' / ');
}

/** Returns a function that converts one row of `table`, or gives the reason to reject it. */
export function createRowReader(
  table: CsvTable,
  { columns, appendsUnmatchedColumns }: ColumnMatching,
): (row: CsvRow) => ImportRow | RejectionReason {
  const format = detectSourceFormat(table);
  const columnCount = table.header?.cells.length ?? Infinity;
  const listColumns = (field: ImportField | undefined): CsvColumn[] =>
    columns.filter((column) => column.field === field);
  const [nameColumn] = listColumns('name');
  const [quantityColumn] = listColumns('quantity');
  const [unitColumn] = listColumns('unit');
  const [areaColumn] = listColumns('area');
  const [containerColumn] = listColumns('container');
  const [valueColumn] = listColumns('value');
  const locationColumns = listColumns('location');
  const tagColumns = listColumns('tags');
  const notesColumns = listColumns('notes');
  const appendedColumns = appendsUnmatchedColumns ? listColumns(undefined) : [];
  const parseQuantity = memoizeParser(parseQuantityCell);
  const parseValue = memoizeParser(parseValueCell);
  const parseTags = memoizeParser((text) => normalizeTags(format.splitTags(text)));

  function readNotes(cells: readonly string[]): string {
    let notes = '';
    for (const column of notesColumns) notes = appendLine(notes, readColumn(cells, column));
    for (const column of appendedColumns) {
      notes = appendLine(notes, formatLabeledCell(cells, column));
    }
    return notes;
  }

  function readTags(cells: readonly string[]): string[] {
    let tags: string[] = [];
    for (const column of tagColumns) {
      const columnTags = parseTags(readColumn(cells, column));
      tags = tags.length === 0 ? columnTags : normalizeTags([...tags, ...columnTags]);
    }
    return tags;
  }

  function readPath(cells: readonly string[]): string[] {
    return locationColumns.flatMap((column) =>
      readColumn(cells, column).split(format.pathSeparator),
    );
  }

  return (csvRow) => {
    const { lineNumber, cells, hasStrayQuote } = csvRow;
    if (hasStrayQuote) return 'stray_quote';
    // Text beyond the header means that an unquoted delimiter shifted the row's cells.
    if (cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '') {
      return 'extra_cells';
    }
    if (!format.isItemRow(csvRow)) return 'not_an_item';
    const name = readColumn(cells, nameColumn);
    if (name === '') return 'missing_name';
    const quantity = parseQuantity(readColumn(cells, quantityColumn));
    if (typeof quantity === 'string') return quantity;

    const valueCents = parseValue(readColumn(cells, valueColumn));
    const row: ImportRow = {
      lineNumber,
      unitName: readColumn(cells, unitColumn),
      areaName: readColumn(cells, areaColumn),
      containerLabel: readColumn(cells, containerColumn),
      name,
      quantity,
      tags: readTags(cells),
      notes: readNotes(cells),
      valueCents: valueCents ?? null,
      hasUnreadableValue: valueCents === undefined,
    };
    if (row.hasUnreadableValue) {
      row.notes = appendLine(row.notes, formatLabeledCell(cells, valueColumn));
    }
    if (locationColumns.length > 0) applyLocationPath(row, readPath(cells));
    return findExceededLimit(row) ?? row;
  };
}
