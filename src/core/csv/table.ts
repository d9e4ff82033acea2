import Papa from 'papaparse';

import { LIMITS } from '../limits';
import { ignoreProgress, type ReportProgress } from '../progress';
import { CsvError } from './csvError';
import { recognizeHeader } from './headers';
import { readRows, type CsvRow } from './rows';

export interface CsvTable {
  /** Titles and remarks above the header, which are not imported. */
  titleRows: CsvRow[];
  header: CsvRow | undefined;
  rows: CsvRow[];
}

/** In order of preference. The tab comes first, so a single column keeps its commas. */
const DELIMITERS = ['\t', '|', ';', ','];
/** Excel's `sep=;` line, which a later save may have quoted or padded. */
const DELIMITER_DECLARATION = /^"?sep=([^\n"])"?[,;\t ]*(?=\n)/i;
const MAX_TITLE_ROW_COUNT = 20;
const SAMPLE_LENGTH = 8 * 1024;
const MAX_HEADER_LENGTH = 60;
const NAME_COLUMN_SCORE = 2;
const NUMBER_EXCEPT_YEAR = /^(?!20\d\d$)\d+(?:[.,]\d+)?$/;

/** Converts CRLF, CR and CRCRLF to LF. On Hermes the pattern is too slow to run on every file. */
function normalizeLineEndings(fileText: string): string {
  const text = fileText.replaceAll('\r\n', '\n');
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Text that was copied from a chat can be inside a Markdown code fence. Line numbers are kept. */
function removeCodeFence(text: string): string {
  return text.startsWith('```') ? text.replace(/^```.*|```\s*$/g, '') : text;
}

/**
 * A header names the item or two other fields. It holds no number except a year, which tells it from
 * a row such as "Hammer, Tools, 2". Any other row scores 0.
 */
function scoreHeader(cells: readonly string[]): number {
  if (cells.some((cell) => NUMBER_EXCEPT_YEAR.test(cell))) return 0;
  const candidates = cells.filter((cell) => cell !== '' && cell.length <= MAX_HEADER_LENGTH);
  const fields = new Set(candidates.map(recognizeHeader));
  fields.delete(undefined);
  if (fields.has('name')) return fields.size + NAME_COLUMN_SCORE;
  return fields.size > 1 ? fields.size : 0;
}

/** The index of the first of the highest scores, or -1 when none is positive. */
function findBestIndex(scores: readonly number[]): number {
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
}

function parseSample(text: string, delimiter?: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
}

/**
 * Prefers the delimiter that yields the best header. papaparse's own guess, which title rows and
 * semicolons in tags mislead, decides only for a file without a header.
 */
function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const leadingRows = parseSample(text, delimiter).data.slice(0, MAX_TITLE_ROW_COUNT + 1);
    return Math.max(...leadingRows.map(scoreHeader));
  });
  return DELIMITERS[findBestIndex(scores)] ?? parseSample(text).meta.delimiter;
}

/** Splits decoded text into title rows, header and data rows. Throws `CsvError`. */
export async function parseCsv(
  fileText: string,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<CsvTable> {
  const normalizedText = removeCodeFence(normalizeLineEndings(fileText));
  const [declaration = '', declaredDelimiter] = DELIMITER_DECLARATION.exec(normalizedText) ?? [];
  const text = normalizedText.slice(declaration.length);
  if (!/\S/.test(text)) throw new CsvError({ code: 'empty' });

  const delimiter = declaredDelimiter ?? chooseDelimiter(text);
  const maxRowCount = MAX_TITLE_ROW_COUNT + 1 + LIMITS.csvRowCount;
  const allRows = await readRows(text, { delimiter, maxRowCount }, reportProgress);
  const headerIndex = findBestIndex(
    allRows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((row) => scoreHeader(row.cells)),
  );

  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) throw new CsvError({ code: 'empty' });
  if (rows.length > LIMITS.csvRowCount) throw new CsvError({ code: 'too_many_rows' });
  const titleRows = allRows.slice(0, Math.max(0, headerIndex));
  return { titleRows, header: allRows[headerIndex], rows };
}

/** Overrides the detected header of `table`. Without a header, every row is data. */
export function overrideHeader(table: CsvTable, hasHeader: boolean): CsvTable {
  const { titleRows, header, rows } = table;
  if (hasHeader && !header) return { titleRows, header: rows[0], rows: rows.slice(1) };
  if (!hasHeader && header) {
    return { titleRows: [], header: undefined, rows: [...titleRows, header, ...rows] };
  }
  return table;
}
