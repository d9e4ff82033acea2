import Papa from 'papaparse';

import { LIMITS } from '../limits';
import { ignoreProgress, type ReportProgress } from '../progress';
import { CsvError } from './csvError';
import { MAX_TITLE_ROW_COUNT, scoreHeaderRows } from './headerRow';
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
const SAMPLE_LENGTH = 8 * 1024;

/** Converts CRLF, CR and CRCRLF to LF. On Hermes the pattern is too slow to run on every file. */
function normalizeLineEndings(fileText: string): string {
  const text = fileText.replaceAll('\r\n', '\n');
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Text that was copied from a chat can be inside a Markdown code fence. Line numbers are kept. */
function removeCodeFence(text: string): string {
  return text.startsWith('```') ? text.replace(/^```.*|```\s*$/g, '') : text;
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
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...scoreHeaderRows(parseSample(text, delimiter).data)),
  );
  const delimiter = DELIMITERS[findBestIndex(scores)] ?? parseSample(text).meta.delimiter;
  // A quote opens a cell only directly after the delimiter, which `"a", "b"` requires to be ", ".
  return delimiter === ',' && !/,(?! )/.test(text) ? ', ' : delimiter;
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
  const headerIndex = findBestIndex(scoreHeaderRows(allRows.map((row) => row.cells)));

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
