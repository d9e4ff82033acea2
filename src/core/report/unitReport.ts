import type { Inventory } from '../inventory';
import { sortNaturally } from '../naturalOrder';
import type { Area, Container, Item, Unit } from '../records';
import { getTagKey, hasTag } from '../tags';

export interface ValueTotals {
  itemCount: number;
  /** Sum of quantity × value. Null when no item has a value, which is not a value of zero. */
  valueCents: number | null;
  /** Items that have no value and so add nothing to `valueCents`. */
  unvaluedItemCount: number;
}

export interface ReportGroup {
  /** Absent for the items that are in no container. */
  container?: Container;
  items: readonly Item[];
  totals: ValueTotals;
}

export interface ReportSection {
  /** Absent for the unsorted containers and items. */
  area?: Area;
  groups: ReportGroup[];
  totals: ValueTotals;
}

interface TagTotals {
  tag: string;
  totals: ValueTotals;
}

export interface UnitReport {
  unit: Unit;
  /** Set when the report holds only the items with this tag. */
  tag?: string;
  /** All areas, for the map. */
  areas: readonly Area[];
  sections: ReportSection[];
  /** An item counts toward each of its tags. */
  tagTotals: TagTotals[];
  totals: ValueTotals;
}

/** Returns null for an item without a value. */
export function getItemTotalCents({ valueCents, quantity }: Item): number | null {
  return valueCents === null ? null : valueCents * quantity;
}

function sumItems(items: readonly Item[]): ValueTotals {
  const values = items.map(getItemTotalCents).filter((cents) => cents !== null);
  return {
    itemCount: items.length,
    valueCents: values.length === 0 ? null : values.reduce((sum, cents) => sum + cents),
    unvaluedItemCount: items.length - values.length,
  };
}

function sumItemsByTag(items: readonly Item[]): TagTotals[] {
  const groupsByTagKey = new Map<string, { tag: string; items: Set<Item> }>();
  for (const item of items) {
    for (const tag of item.tags) {
      const tagKey = getTagKey(tag);
      const group = groupsByTagKey.get(tagKey) ?? { tag, items: new Set() };
      group.items.add(item);
      groupsByTagKey.set(tagKey, group);
    }
  }
  const groups = sortNaturally([...groupsByTagKey.values()], (group) => group.tag);
  return groups.map((group) => ({ tag: group.tag, totals: sumItems([...group.items]) }));
}

function listGroupItems(groups: readonly ReportGroup[]): Item[] {
  return groups.flatMap((group) => group.items);
}

/** Without a `tag`, containers that list no item are included: a photo may show their contents. */
export function buildUnitReport(inventory: Inventory, unit: Unit, tag?: string): UnitReport {
  const isIncluded = (item: Item): boolean => tag === undefined || hasTag(item, tag);

  function buildGroup(parentId: string, container?: Container): ReportGroup {
    const items = inventory.listChildren(parentId, 'item').filter(isIncluded);
    return { container, items, totals: sumItems(items) };
  }

  function buildSection(parentId: string, area?: Area): ReportSection {
    const groups = inventory
      .listChildren(parentId, 'container')
      .map((container) => buildGroup(container.id, container))
      .concat(buildGroup(parentId))
      .filter((group) => group.items.length > 0 || (group.container && tag === undefined));
    return { area, groups, totals: sumItems(listGroupItems(groups)) };
  }

  const areas = inventory.listChildren(unit.id, 'area');
  const sections = areas
    .map((area) => buildSection(area.id, area))
    .concat(buildSection(unit.id))
    .filter((section) => section.groups.length > 0);
  const items = sections.flatMap((section) => listGroupItems(section.groups));
  return { unit, tag, areas, sections, tagTotals: sumItemsByTag(items), totals: sumItems(items) };
}
