import type { ImportRow, RowLocation } from './rowReader';

/** The rows of one location. Planning works on groups, so its cost does not grow with the rows. */
export interface RowGroup extends RowLocation {
  rows: ImportRow[];
}

export function getLocationKey({ unitName, areaName, containerLabel }: RowLocation): string {
  return `${unitName}\0${areaName}\0${containerLabel}`;
}

export function groupRowsByLocation(rows: readonly ImportRow[]): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  for (const row of rows) {
    const { unitName, areaName, containerLabel } = row;
    const key = getLocationKey(row);
    const group = groups.get(key);
    if (group) group.rows.push(row);
    else groups.set(key, { unitName, areaName, containerLabel, rows: [row] });
  }
  return [...groups.values()];
}

/** The number of rows by unit name, in the order of the file. */
export function countRowsByUnit(groups: readonly RowGroup[]): Map<string, number> {
  const rowCounts = new Map<string, number>();
  for (const { unitName, rows } of groups) {
    rowCounts.set(unitName, (rowCounts.get(unitName) ?? 0) + rows.length);
  }
  return rowCounts;
}

/** Keeps the rows that satisfy `isSelected`, and the groups that still have a row. */
export function filterGroupRows(
  groups: readonly RowGroup[],
  isSelected: (row: ImportRow) => boolean,
): RowGroup[] {
  return groups
    .map((group) => ({ ...group, rows: group.rows.filter(isSelected) }))
    .filter((group) => group.rows.length > 0);
}
