import { assertCsvSize, decodeCsv } from '@/core/csv/decoding';
import type { UnitPlan } from '@/core/csv/importPlan';
import { buildImportRecords } from '@/core/csv/importRecords';
import { parseCsv, type CsvTable } from '@/core/csv/table';
import type { LimitProblem } from '@/core/errors';
import type { ReportProgress } from '@/core/progress';
import type { InventoryRecord } from '@/core/records';
import { createEmptyTotals } from '@/core/totals';
import type { Repositories } from '@/repositories/repositories';
import type { PickedDocument } from '@/services/device/deviceServices';

/** Refuses an oversized file before reading it. Throws `CsvError`. */
export async function readCsvDocument(
  document: PickedDocument,
  reportProgress: ReportProgress,
): Promise<CsvTable> {
  assertCsvSize(document.byteCount);
  return parseCsv(decodeCsv(await document.readBytes()), reportProgress);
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
