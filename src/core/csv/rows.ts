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

type ParsedChunk = Papa.ParseResult<string[]>;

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

/** Parses one chunk at a time, and resumes when `handleChunk` resolves. */
function parseInChunks(
  text: string,
  delimiter: string,
  handleChunk: (chunk: ParsedChunk) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: ParsedChunk, parser: Papa.Parser) => {
        parser.pause();
        handleChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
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

  await parseInChunks(text, delimiter, async ({ data, errors, meta }) => {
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
    await reportProgress(meta.cursor / text.length);
  });
  return rows;
}
