import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import type { Inventory } from '../inventory';
import { forEachChunk, type ReportProgress } from '../progress';
import type { Item } from '../records';
import { FORMULA_PATTERN, joinEscapedTags } from './cellFormats';

const EXPORT_COLUMNS = ['unit', 'area', 'container_label', 'item', 'quantity', 'tags', 'notes'];

interface CsvExportOptions {
  unitIds: readonly string[];
  /** Written in place of an empty name, which import would reject. */
  unnamedItemName: string;
}

/** The items under `parentId`, ordered by area, container and name. */
function listItemsInOrder(inventory: Inventory, parentId: string): Item[] {
  return [
    ...inventory.listChildren(parentId, 'area'),
    ...inventory.listChildren(parentId, 'container'),
  ]
    .flatMap((child) => listItemsInOrder(inventory, child.id))
    .concat(inventory.listChildren(parentId, 'item'));
}

function formatRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns one row per item as UTF-8 with a byte order mark, which Excel needs to detect UTF-8. */
export async function buildCsvExport(
  inventory: Inventory,
  { unitIds, unnamedItemName }: CsvExportOptions,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  // Locations are read before the first yield, so a sync cannot change them during the export.
  const entries = unitIds
    .flatMap((unitId) => listItemsInOrder(inventory, unitId))
    .map((item) => ({ item, location: inventory.getLocation(item.parentId) }));

  let text = Papa.BYTE_ORDER_MARK + formatRows([EXPORT_COLUMNS]);
  await forEachChunk(entries, reportProgress, (chunk) => {
    text += formatRows(
      chunk.map(({ item, location }) => [
        location?.unit.name,
        location?.area?.name,
        location?.container?.labelId,
        item.name.trim() === '' ? unnamedItemName : item.name,
        item.quantity,
        joinEscapedTags(item.tags),
        item.notes,
      ]),
    );
  });
  await reportProgress(1);
  return utf8fromStringLoose(text);
}
