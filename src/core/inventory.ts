import type {
  ChildRecord,
  InventoryRecord,
  RecordLocation,
  RecordOfType,
  RecordType,
  Unit,
} from './records';

export interface Totals {
  areaCount: number;
  containerCount: number;
  itemCount: number;
  /** Sum of item quantities. */
  pieceCount: number;
  /** Sum of quantity × value over the items that have a value. */
  valueCents: number;
  photoCount: number;
  photoBytes: number;
}

/**
 * Read access to the record tree. A record is visible when its parent chain reaches a unit and
 * nothing on that chain is deleted. Only the `Stored` functions return other records.
 */
export interface Inventory {
  getRecord: (id: string) => InventoryRecord | undefined;
  getRecordOfType: <Type extends RecordType>(
    type: Type,
    id: string,
  ) => RecordOfType<Type> | undefined;
  /** Includes the record itself: the location of a container names that container. */
  getLocation: (id: string) => RecordLocation | undefined;
  /** Totals over the record's descendants, without the record itself. */
  getTotals: (id: string) => Totals;
  /** In natural order by name. */
  listUnits: () => readonly Unit[];
  /** In natural order by name or Label ID; photos in order of creation. */
  listChildren: <Type extends ChildRecord['type']>(
    parentId: string,
    type: Type,
  ) => readonly RecordOfType<Type>[];
  /** Each parent precedes its children; the order is otherwise unspecified. */
  listDescendants: (id: string) => ChildRecord[];
  /** In unspecified order. */
  listRecords: <Type extends RecordType>(type: Type) => RecordOfType<Type>[];
  getStoredRecord: (id: string) => InventoryRecord | undefined;
  listStoredChildren: (parentId: string) => ChildRecord[];
  listStoredRecords: () => InventoryRecord[];
}
