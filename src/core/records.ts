export const DOOR_SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type DoorSide = (typeof DOOR_SIDES)[number];

export const STACK_POSITIONS = ['top', 'middle', 'bottom'] as const;
export type StackPosition = (typeof STACK_POSITIONS)[number];

export const AREA_COLORS = [
  '#5B8DEF',
  '#2E9E4F',
  '#E4572E',
  '#B15BEF',
  '#E0A800',
  '#0F9BB0',
] as const;

/** A rectangle in feet. The origin is the unit's top left corner; x runs along its width. */
export interface Bounds {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface UnitFields {
  name: string;
  widthFt: number;
  lengthFt: number;
  gridFt: number;
  doorSide: DoorSide;
}

export interface AreaFields {
  name: string;
  bounds: Bounds;
  /** `#RRGGBB` */
  color: string;
}

export interface ContainerFields {
  labelId: string;
  name: string;
  notes: string;
  stackPosition: StackPosition | null;
  qrEnabled: boolean;
}

export interface ItemFields {
  /** Empty for an item that was photographed and not yet named. */
  name: string;
  quantity: number;
  notes: string;
  tags: string[];
  /** Value of one piece. */
  valueCents: number | null;
}

interface BaseRecord {
  id: string;
  /** ISO 8601 in UTC, from the creating device. Used for display only. */
  createdAt: string;
  /** Set on the deleted record only. Its descendants are hidden and keep their own value. */
  deleted: boolean;
}

interface BaseChildRecord extends BaseRecord {
  /** The innermost record that holds this one. The unit is derived from the parent chain. */
  parentId: string;
}

export interface Unit extends BaseRecord, UnitFields {
  type: 'unit';
}

export interface Area extends BaseChildRecord, AreaFields {
  type: 'area';
}

export interface Container extends BaseChildRecord, ContainerFields {
  type: 'container';
  /** 128 random bits as 32 lowercase hexadecimal digits. */
  qrToken: string;
}

export interface Item extends BaseChildRecord, ItemFields {
  type: 'item';
}

/** The image files are addressed by the record's id. */
export interface Photo extends BaseChildRecord {
  type: 'photo';
  bytes: number;
}

export type InventoryRecord = Unit | Area | Container | Item | Photo;
export type ChildRecord = Exclude<InventoryRecord, Unit>;
export type RecordType = InventoryRecord['type'];
export type RecordOfType<Type extends RecordType> = Extract<InventoryRecord, { type: Type }>;

/** Ordered so that a parent's type precedes the types of its children. */
export const RECORD_TYPES = ['unit', 'area', 'container', 'item', 'photo'] as const;

export const PARENT_TYPES: Record<ChildRecord['type'], readonly RecordType[]> = {
  area: ['unit'],
  container: ['unit', 'area'],
  item: ['unit', 'area', 'container'],
  photo: ['container', 'item'],
};

export interface RecordLocation {
  unit: Unit;
  area?: Area;
  container?: Container;
}
