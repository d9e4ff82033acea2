import type { Inventory } from './inventory';
import type { Area, Container, Item, Unit } from './records';
import { hasTag } from './tags';

/** An area, or the unit itself for the contents that have no area. */
export interface GroupRow {
  type: 'group';
  record: Area | Unit;
  containerCount: number;
  itemCount: number;
  isExpanded: boolean;
}

export interface ContainerRow {
  type: 'container';
  record: Container;
  itemCount: number;
  isExpanded: boolean;
}

export interface ItemRow {
  type: 'item';
  record: Item;
  isInContainer: boolean;
}

export type AreaListRow = GroupRow | ContainerRow | ItemRow;

interface AreaListOptions {
  isExpanded: (recordId: string) => boolean;
  /** Keeps only the items with this tag, and the containers and areas that hold them. */
  tag?: string;
}

/** Flattens a unit into rows: each area, then the contents that have no area. */
export function buildAreaList(
  inventory: Inventory,
  unit: Unit,
  { isExpanded, tag }: AreaListOptions,
): AreaListRow[] {
  const isListed = (itemCount: number): boolean => tag === undefined || itemCount > 0;

  function listItems(parentId: string): readonly Item[] {
    const items = inventory.listChildren(parentId, 'item');
    return tag === undefined ? items : items.filter((item) => hasTag(item, tag));
  }

  function countContainerItems({ id }: Container): number {
    return tag === undefined ? inventory.getTotals(id).itemCount : listItems(id).length;
  }

  function countGroupContents(record: Area | Unit): Pick<GroupRow, 'containerCount' | 'itemCount'> {
    if (record.type === 'area' && tag === undefined) return inventory.getTotals(record.id);
    const itemCounts = inventory.listChildren(record.id, 'container').map(countContainerItems);
    return {
      containerCount: itemCounts.filter(isListed).length,
      itemCount: itemCounts.reduce((sum, count) => sum + count, listItems(record.id).length),
    };
  }

  function buildItemRows(parent: Container | Area | Unit): ItemRow[] {
    const isInContainer = parent.type === 'container';
    return listItems(parent.id).map((record) => ({ type: 'item', record, isInContainer }));
  }

  function buildContainerRows(record: Container): AreaListRow[] {
    const itemCount = countContainerItems(record);
    if (!isListed(itemCount)) return [];
    const row = {
      type: 'container',
      record,
      itemCount,
      isExpanded: isExpanded(record.id),
    } as const;
    return row.isExpanded ? [row, ...buildItemRows(record)] : [row];
  }

  function buildGroupRows(record: Area | Unit): AreaListRow[] {
    const { containerCount, itemCount } = countGroupContents(record);
    if (!isListed(itemCount) || (record === unit && containerCount + itemCount === 0)) return [];
    const row: GroupRow = {
      type: 'group',
      record,
      containerCount,
      itemCount,
      isExpanded: isExpanded(record.id),
    };
    if (!row.isExpanded) return [row];
    const containers = inventory.listChildren(record.id, 'container');
    return [row, ...containers.flatMap(buildContainerRows), ...buildItemRows(record)];
  }

  return [...inventory.listChildren(unit.id, 'area'), unit].flatMap(buildGroupRows);
}
