import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { CsvError } from '@/core/csv/csvError';
import { decodeCsv } from '@/core/csv/decoding';
import type { Destination } from '@/core/csv/destinations';
import { planImport } from '@/core/csv/importPlan';
import { buildImportRecords } from '@/core/csv/importRecords';
import { buildImportPreview } from '@/core/csv/preview';
import { groupRowsByLocation } from '@/core/csv/rowGroups';
import type { ImportRow } from '@/core/csv/rowReader';
import { parseCsv } from '@/core/csv/table';
import { buildInventory } from '@/core/inventoryIndex';
import { SearchIndex } from '@/core/search/searchIndex';
import { describeCsvProblem } from '@/i18n/importErrors';

const USAGE = 'Usage: npm run -s csv:preview -- FILE [--search QUERY]';

/** Imports `rows` into an empty inventory and returns those that the search finds, best first. */
function searchRows(rows: readonly ImportRow[], query: string): ImportRow[] {
  const destinations = new Map<string, Destination>(
    rows.map(({ unitName }) => [unitName, { kind: 'new', name: unitName }]),
  );
  const options = { destinations, reusesContainers: false };
  const plans = planImport(buildInventory([]), groupRowsByLocation(rows), options);
  const records = buildImportRecords(plans, new Date().toISOString());

  const plannedRows = plans.flatMap((plan) => plan.groups).flatMap((group) => group.rows);
  const items = records.filter((record) => record.type === 'item');
  const rowsByItemId = new Map(items.map((item, index) => [item.id, plannedRows[index]]));
  const inventory = buildInventory(records);
  const results = new SearchIndex(() => inventory).search({ query, limit: Infinity });
  return results.rows.flatMap(({ record }) => rowsByItemId.get(record.id) ?? []);
}

async function printPreview(): Promise<void> {
  const options = { search: { type: 'string' } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);

  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', ...positionals));
  const preview = await buildImportPreview(await parseCsv(await decodeCsv(bytes)));
  const rows = values.search === undefined ? preview.rows : searchRows(preview.rows, values.search);
  const output = {
    rows: rows.map(({ lineNumber, valueCents, hasUnreadableValue, ...fields }) => fields),
    rejectedRows: preview.rejectedRows.map(({ lineNumber, reason }) => ({ lineNumber, reason })),
  };
  console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error instanceof CsvError ? describeCsvProblem(error.problem) : error.message);
  process.exitCode = 1;
});
