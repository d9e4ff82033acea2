import Papa from 'papaparse';

import type { ReportProgress } from '../progress';
import { CsvError } from './csvError';

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
  /** A quotation mark that is out of place may have merged several cells into one. */
  hasStrayQuote: boolean;
}

interface ParsedChunk extends Pick<Papa.ParseResult<string[]>, 'data' | 'errors'> {
  /** The offset at which the next chunk starts. */
  endOffset: number;
}

/** Several times the length of a row whose fields are all at their limits. */
const CHUNK_LENGTH = 256 * 1024;

/** Bounds the work of column matching. Spreadsheets can pad a row with thousands of blank cells. */
export const MAX_COLUMN_COUNT = 500;

function hasText(text: string): boolean {
  return text.trim() !== '';
}

function countLineBreaks(text: string): number {
  return text.includes('\n') ? text.split('\n').length - 1 : 0;
}

/**
 * Parses the complete rows within `CHUNK_LENGTH` of `offset`. Given the whole text, papaparse would
 * slice off the remainder after each chunk, which on Hermes is a copy and takes quadratic time.
 */
function parseChunk(text: string, offset: number, delimiter: string): Promise<ParsedChunk> {
  // papaparse does not count a leading byte order mark in its cursor.
  const startOffset = text[offset] === Papa.BYTE_ORDER_MARK ? offset + 1 : offset;
  // The extra character tells papaparse that the chunk's last row may be incomplete.
  const input = text.slice(offset, startOffset + CHUNK_LENGTH + 1);
  return new Promise((resolve) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.abort();
        resolve({ data, errors, endOffset: startOffset + meta.cursor });
      },
      complete: () => {},
    });
  });
}

/**
 * Returns the rows of `text` that are not blank. Lines end with a line feed. Blank rows are dropped
 * here and not by papaparse, because they count toward line numbers.
 */
export async function readRows(
  text: string,
  { delimiter, maxRowCount }: { delimiter: string; maxRowCount: number },
  reportProgress: ReportProgress,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let offset = 0;

  while (offset < text.length) {
    const { data, errors, endOffset } = await parseChunk(text, offset, delimiter);
    if (data.length === 0) throw new CsvError({ code: 'row_too_long', lineNumber });
    const errorCodesByIndex = new Map(errors.map((error) => [error.row, error.code]));

    data.forEach((cells, index) => {
      const rowText = cells.join('');
      const lineBreakCount = countLineBreaks(rowText);
      const errorCode = errorCodesByIndex.get(index);
      // A stray quote that runs past the end of its line has merged other rows into this one.
      if (errorCode === 'MissingQuotes' || (errorCode && lineBreakCount > 0)) {
        throw new CsvError({ code: 'unclosed_quote', lineNumber });
      }
      if (cells.length > MAX_COLUMN_COUNT && cells.splice(MAX_COLUMN_COUNT).some(hasText)) {
        throw new CsvError({ code: 'too_many_columns' });
      }
      const hasStrayQuote =
        errorCode !== undefined &&
        cells.some((cell) => cell.includes('"') && cell.includes(delimiter));
      if (hasText(rowText)) rows.push({ lineNumber, cells, hasStrayQuote });
      lineNumber += lineBreakCount + 1;
    });

    if (rows.length > maxRowCount) throw new CsvError({ code: 'too_many_rows' });
    offset = endOffset;
    await reportProgress(offset / text.length);
  }
  return rows;
}
