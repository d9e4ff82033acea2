import type { Inventory, Totals } from './inventory';
import { compareKeys, createSortKey } from './naturalOrder';
import { getRecordName } from './recordFields';
import {
  PARENT_TYPES,
  type ChildRecord,
  type InventoryRecord,
  type RecordLocation,
  type RecordOfType,
  type RecordType,
} from './records';
import { addRecordToTotals, addTotals, createEmptyTotals } from './totals';

/** The parent id under which units are indexed. */
const ROOT_ID = '';
const EMPTY_TOTALS = createEmptyTotals();
const EMPTY_LIST: readonly never[] = [];

/** The children of one record, with caches that are filled on first read. */
interface Branch {
  children: InventoryRecord[];
  sortedChildren: Partial<Record<RecordType, InventoryRecord[]>>;
  totals: Totals | undefined;
}

function getParentId(record: InventoryRecord): string {
  return record.type === 'unit' ? ROOT_ID : record.parentId;
}

const sortKeys = new WeakMap<InventoryRecord, string>();

/** Equal names fall back to the creation time and the id, so every device shows one order. */
function getSortKey(record: InventoryRecord): string {
  let key = sortKeys.get(record);
  if (key === undefined) {
    key = `${createSortKey(getRecordName(record))}\0${record.createdAt}${record.id}`;
    sortKeys.set(record, key);
  }
  return key;
}

/** The in-memory record tree. A child may be added before its parent. */
export class InventoryIndex {
  private readonly records = new Map<string, InventoryRecord>();
  private readonly branches = new Map<string, Branch>();

  /** The index must hold no record with the same id. */
  addRecord(record: InventoryRecord): void {
    this.records.set(record.id, record);

    const parentId = getParentId(record);
    let branch = this.branches.get(parentId);
    if (!branch) {
      branch = { children: [], sortedChildren: {}, totals: EMPTY_TOTALS };
      this.branches.set(parentId, branch);
    }
    branch.children.push(record);
    this.invalidateCaches(branch, record);
  }

  /** Ignores unknown ids. Takes many at once, so that each parent's children are read only once. */
  removeRecords(ids: readonly string[]): void {
    const changedBranches = new Set<Branch>();
    for (const id of ids) {
      const record = this.records.get(id);
      const branch = record && this.branches.get(getParentId(record));
      if (!record || !branch) continue;
      this.records.delete(id);
      this.invalidateCaches(branch, record);
      changedBranches.add(branch);
    }
    for (const branch of changedBranches) {
      branch.children = branch.children.filter(({ id }) => this.records.has(id));
    }
  }

  /** Returns a new object whose functions read the index's current state. */
  createView(): Inventory {
    return {
      getRecord: (id) => this.getVisibleRecord(id),
      getRecordOfType: (type, id) => {
        const record = this.getVisibleRecord(id);
        return record && hasType(record, type) ? record : undefined;
      },
      getLocation: (id) => this.getLocation(id),
      getTotals: (id) => this.getTotals(id),
      listUnits: () => this.listChildren(ROOT_ID, 'unit'),
      listChildren: (parentId, type) =>
        this.getVisibleRecord(parentId) ? this.listChildren(parentId, type) : EMPTY_LIST,
      listDescendants: (id) =>
        this.getVisibleRecord(id) ? (this.collectDescendants(id, []) as ChildRecord[]) : [],
      listRecords: (type) => this.listRecords(type),
      getStoredRecord: (id) => this.records.get(id),
      listStoredChildren: (parentId) =>
        Array.from(this.branches.get(parentId)?.children ?? []) as ChildRecord[],
      listStoredRecords: () => Array.from(this.records.values()),
    };
  }

  private invalidateCaches(branch: Branch, changedChild: InventoryRecord): void {
    branch.sortedChildren[changedChild.type] = undefined;
    if (branch.totals) this.invalidateTotals(getParentId(changedChild));
  }

  /** A branch without cached totals has no ancestor whose cached totals depend on it. */
  private invalidateTotals(id: string): void {
    const branch = this.branches.get(id);
    if (!branch?.totals) return;
    branch.totals = undefined;
    const record = this.records.get(id);
    if (record) this.invalidateTotals(getParentId(record));
  }

  private getVisibleRecord(id: string): InventoryRecord | undefined {
    const record = this.records.get(id);
    if (!record || record.deleted) return undefined;
    return record.type === 'unit' || this.getVisibleRecord(record.parentId) ? record : undefined;
  }

  private getLocation(id: string): RecordLocation | undefined {
    const record = this.records.get(id);
    if (!record || record.deleted) return undefined;
    if (record.type === 'unit') return { unit: record };

    const location = this.getLocation(record.parentId);
    if (location && record.type === 'area') location.area = record;
    if (location && record.type === 'container') location.container = record;
    return location;
  }

  private getTotals(id: string): Totals {
    const branch = this.branches.get(id);
    if (!branch) return EMPTY_TOTALS;
    if (branch.totals) return branch.totals;

    const totals = createEmptyTotals();
    branch.children.forEach((child) => {
      if (child.deleted) return;
      addRecordToTotals(totals, child);
      if (this.branches.has(child.id)) addTotals(totals, this.getTotals(child.id));
    });
    branch.totals = totals;
    return totals;
  }

  private listChildren<Type extends RecordType>(
    parentId: string,
    type: Type,
  ): readonly RecordOfType<Type>[] {
    const branch = this.branches.get(parentId);
    if (!branch) return EMPTY_LIST;
    branch.sortedChildren[type] ??= Array.from(branch.children)
      .filter((child) => child.type === type && !child.deleted)
      .map((child) => ({ child, key: getSortKey(child) }))
      .sort((left, right) => compareKeys(left.key, right.key))
      .map(({ child }) => child);
    return branch.sortedChildren[type] as RecordOfType<Type>[];
  }

  /** Skips the branches that cannot hold `type`, so listing containers reads few items. */
  private listRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[] {
    if (type === 'unit') return [...this.listChildren(ROOT_ID, type)];
    const parentTypes = PARENT_TYPES[type as ChildRecord['type']];
    const records: RecordOfType<Type>[] = [];
    this.branches.forEach(({ children }, parentId) => {
      const parent = this.getVisibleRecord(parentId);
      if (!parent || !parentTypes.includes(parent.type)) return;
      children.forEach((child) => {
        if (hasType(child, type) && !child.deleted) records.push(child);
      });
    });
    return records;
  }

  private collectDescendants(id: string, descendants: InventoryRecord[]): InventoryRecord[] {
    this.branches.get(id)?.children.forEach((child) => {
      if (child.deleted) return;
      descendants.push(child);
      this.collectDescendants(child.id, descendants);
    });
    return descendants;
  }
}

function hasType<Type extends RecordType>(
  record: InventoryRecord,
  type: Type,
): record is RecordOfType<Type> {
  return record.type === type;
}

/** `records` must have distinct ids. */
export function buildInventory(records: readonly InventoryRecord[]): Inventory {
  const index = new InventoryIndex();
  for (const record of records) index.addRecord(record);
  return index.createView();
}
