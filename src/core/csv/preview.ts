import { forEachChunk, ignoreProgress, type ReportProgress } from '../progress';
import { guessMatching, type ColumnMatching } from './columns';
import { createRowReader, type ImportRow, type RejectionReason } from './rowReader';
import type { CsvRow } from './rows';
import type { CsvTable } from './table';

export interface RejectedRow extends CsvRow {
  reason: RejectionReason;
}

export interface ImportPreview {
  rows: ImportRow[];
  rejectedRows: RejectedRow[];
}

export async function buildImportPreview(
  table: CsvTable,
  matching: ColumnMatching = guessMatching(table),
  reportProgress: ReportProgress = ignoreProgress,
): Promise<ImportPreview> {
  const readRow = createRowReader(table, matching);
  const preview: ImportPreview = { rows: [], rejectedRows: [] };
  await forEachChunk(table.rows, reportProgress, (chunk) => {
    for (const csvRow of chunk) {
      const result = readRow(csvRow);
      if (typeof result === 'string') preview.rejectedRows.push({ ...csvRow, reason: result });
      else preview.rows.push(result);
    }
  });
  return preview;
}
