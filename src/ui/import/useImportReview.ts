import { useMemo, useState } from 'react';

import { suggestDestinations, type Destination } from '@/core/csv/destinations';
import { planImport, type UnitPlan } from '@/core/csv/importPlan';
import { countRowsByUnit, filterGroupRows, groupRowsByLocation } from '@/core/csv/rowGroups';
import type { ImportRow } from '@/core/csv/rowReader';
import type { LimitProblem } from '@/core/errors';
import { useInventory } from '@/hooks/useInventory';
import { usePlan } from '@/hooks/usePlan';
import { useRepositories } from '@/hooks/useRepositories';
import { findImportLimitProblem } from '@/services/csv/csvImport';

/** One distinct value of the file's unit column. */
export interface FileUnit {
  name: string;
  rowCount: number;
  isSelected: boolean;
  destination: Destination;
}

export interface ImportReview {
  units: FileUnit[];
  updateUnit: (unit: FileUnit) => void;
  /** The rows of the selected units. */
  visibleRows: ImportRow[];
  excludedRows: ReadonlySet<ImportRow>;
  setRowsSelected: (rows: readonly ImportRow[], isSelected: boolean) => void;
  reusesContainers: boolean;
  setReusesContainers: (reusesContainers: boolean) => void;
  plans: UnitPlan[];
  itemCount: number;
  limitProblem: LimitProblem | undefined;
}

/** The user's choices in the preview, and the import that results from them. */
export function useImportReview(rows: ImportRow[], fallbackName: string): ImportReview {
  const inventory = useInventory();
  const repositories = useRepositories();
  // A purchase made from the limit's link must clear the limit.
  usePlan();
  const groups = useMemo(() => groupRowsByLocation(rows), [rows]);

  function createUnits(): FileUnit[] {
    const { access } = repositories;
    const rowCounts = countRowsByUnit(groups);
    const destinations = suggestDestinations([...rowCounts.keys()], {
      ownedUnits: access.listOwnedUnits(),
      canAddUnits: (unitCount) => access.findLimitProblem({ unitCount }) === undefined,
      fallbackName,
    });
    return [...destinations].map(([name, destination]) => ({
      name,
      rowCount: rowCounts.get(name) ?? 0,
      isSelected: true,
      destination,
    }));
  }

  const [units, setUnits] = useState(createUnits);
  const [excludedRows, setExcludedRows] = useState<ReadonlySet<ImportRow>>(new Set());
  const [reusesContainers, setReusesContainers] = useState(false);

  const destinations = useMemo(() => {
    const selectedUnits = units.filter((unit) => unit.isSelected);
    return new Map(selectedUnits.map((unit) => [unit.name, unit.destination]));
  }, [units]);
  const visibleRows = useMemo(
    () => rows.filter((row) => destinations.has(row.unitName)),
    [rows, destinations],
  );
  const plans = useMemo(() => {
    const selectedGroups = filterGroupRows(groups, (row) => !excludedRows.has(row));
    return planImport(inventory, selectedGroups, { destinations, reusesContainers });
  }, [inventory, groups, excludedRows, destinations, reusesContainers]);

  function updateUnit(changedUnit: FileUnit): void {
    setUnits((current) =>
      current.map((unit) => (unit.name === changedUnit.name ? changedUnit : unit)),
    );
  }

  function setRowsSelected(changedRows: readonly ImportRow[], isSelected: boolean): void {
    setExcludedRows((current) => {
      const next = new Set(current);
      changedRows.forEach((row) => (isSelected ? next.delete(row) : next.add(row)));
      return next;
    });
  }

  return {
    units,
    updateUnit,
    visibleRows,
    excludedRows,
    setRowsSelected,
    reusesContainers,
    setReusesContainers,
    plans,
    itemCount: plans.reduce((count, plan) => count + plan.itemCount, 0),
    limitProblem: findImportLimitProblem(repositories, plans),
  };
}
