import { useMemo, useState } from 'react';

import { buildAreaList, type AreaListRow, type ContainerRow, type GroupRow } from '@/core/areaList';
import type { Inventory } from '@/core/inventory';
import type { Bounds, RecordLocation, Unit } from '@/core/records';

export interface AreaListState {
  rows: AreaListRow[];
  /** The record that was last highlighted, tapped on the map or expanded. */
  activeId: string;
  /** Where the active record lies. The map highlights its area, and new records go there. */
  activeLocation: RecordLocation;
  /** A new object each time the map should bring an area into view. */
  focusedBounds: Bounds | undefined;
  /** A new object each time the list should scroll to a record. */
  scrollTarget: { recordId: string } | undefined;
  selectMapArea: (areaId: string | undefined) => void;
  toggleRow: (row: GroupRow | ContainerRow) => void;
  /** Expands every area, unless the list already shows a container or an item. */
  showContents: () => void;
}

/** Overrides, by record id, of the default expansion of rows. */
type Expansion = Readonly<Record<string, boolean>>;

function expandLocation({ unit, area, container }: RecordLocation): Expansion {
  return { [(area ?? unit).id]: true, ...(container && { [container.id]: true }) };
}

/** A photo has no row, so the row of its item or container stands for it. */
function getRowId(inventory: Inventory, recordId: string): string {
  return inventory.getRecordOfType('photo', recordId)?.parentId ?? recordId;
}

/** Keeps the map and the list on the same record. Rows start expanded while a `tag` filters. */
export function useAreaList(
  inventory: Inventory,
  unit: Unit,
  highlightId: string,
  tag: string | undefined,
): AreaListState {
  const [activeId, setActiveId] = useState(() => getRowId(inventory, highlightId));
  const location = inventory.getLocation(activeId);
  const activeLocation = location?.unit.id === unit.id ? location : { unit };

  const [unfilteredExpansion, setUnfilteredExpansion] = useState(() =>
    expandLocation(activeLocation),
  );
  const [filteredExpansion, setFilteredExpansion] = useState<Expansion>({});
  const [focusedBounds, setFocusedBounds] = useState(activeLocation.area?.bounds);
  const [scrollTarget, setScrollTarget] = useState(
    activeId === unit.id ? undefined : { recordId: activeId },
  );

  const isFiltered = tag !== undefined;
  const expansion = isFiltered ? filteredExpansion : unfilteredExpansion;
  const setExpansion = isFiltered ? setFilteredExpansion : setUnfilteredExpansion;
  const rows = useMemo(
    () => buildAreaList(inventory, unit, { tag, isExpanded: (id) => expansion[id] ?? isFiltered }),
    [inventory, unit, tag, expansion, isFiltered],
  );

  function selectMapArea(areaId: string | undefined): void {
    setActiveId(areaId ?? unit.id);
    if (areaId === undefined) return;
    setExpansion({ [areaId]: true });
    setScrollTarget({ recordId: areaId });
  }

  function toggleRow({ record, isExpanded: wasExpanded }: GroupRow | ContainerRow): void {
    setExpansion({ ...expansion, [record.id]: !wasExpanded });
    setActiveId(wasExpanded && record.type !== 'unit' ? record.parentId : record.id);
    if (!wasExpanded && record.type === 'area') setFocusedBounds({ ...record.bounds });
  }

  function showContents(): void {
    if (rows.some(({ type }) => type !== 'group')) return;
    setExpansion(Object.fromEntries(rows.map(({ record }) => [record.id, true])));
  }

  return {
    rows,
    activeId,
    activeLocation,
    focusedBounds,
    scrollTarget,
    selectMapArea,
    toggleRow,
    showContents,
  };
}
