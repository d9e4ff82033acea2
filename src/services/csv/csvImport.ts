import { guessMatching, type ColumnMatching } from '@/core/csv/columns';
import { assertCsvSize, decodeCsv } from '@/core/csv/decoding';
import type { UnitPlan } from '@/core/csv/importPlan';
import { buildImportRecords } from '@/core/csv/importRecords';
import { parseCsv, type CsvTable } from '@/core/csv/table';
import type { LimitProblem } from '@/core/errors';
import { scaleProgress, type ReportProgress } from '@/core/progress';
import type { InventoryRecord } from '@/core/records';
import { createEmptyTotals } from '@/core/totals';
import type { Repositories } from '@/repositories/repositories';
import type { PickedDocument } from '@/services/device/deviceServices';

export interface CsvDraft {
  fileName: string;
  table: CsvTable;
  matching: ColumnMatching;
}

/** Refuses an oversized file before reading it. Throws `CsvError`. */
export async function readCsvDocument(
  document: PickedDocument,
  reportProgress: ReportProgress,
): Promise<CsvDraft> {
  assertCsvSize(document.byteCount);
  const bytes = await document.readBytes(scaleProgress(reportProgress, 0, 0.1));
  const text = await decodeCsv(bytes, scaleProgress(reportProgress, 0.1, 0.4));
  const table = await parseCsv(text, scaleProgress(reportProgress, 0.4, 1));
  return { fileName: document.name, table, matching: guessMatching(table) };
}

export function findImportLimitProblem(
  { access }: Repositories,
  plans: readonly UnitPlan[],
): LimitProblem | undefined {
  return access.findUnitsLimitProblem(
    plans.map(({ unitId, itemCount }) => ({
      unitId: unitId ?? '',
      isNewUnit: unitId === undefined,
      totals: { ...createEmptyTotals(), itemCount },
    })),
  );
}

/** Stores everything that `plans` add in one commit, and returns the new records. */
export async function saveImport(
  { copies }: Repositories,
  plans: readonly UnitPlan[],
  reportProgress: ReportProgress,
): Promise<InventoryRecord[]> {
  const sourceRecords = buildImportRecords(plans, new Date().toISOString());
  await reportProgress(0.3);
  const copy = await copies.prepareCopy(sourceRecords);
  await reportProgress(1);
  await copies.commitCopy(copy);
  return copy.records;
}
