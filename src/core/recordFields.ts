import type { InventoryRecord } from './records';

/** The text that identifies a record to the user. Photos have none. */
export function getRecordName(record: InventoryRecord): string {
  if (record.type === 'photo') return '';
  return record.type === 'container' ? record.labelId : record.name;
}

/** Returns a shallow copy without the metadata that a server copy carries. */
export function pickRecordFields(record: InventoryRecord): InventoryRecord {
  const { id, createdAt, deleted } = record;
  switch (record.type) {
    case 'item': {
      const { type, parentId, name, quantity, notes, tags, valueCents } = record;
      return { type, id, createdAt, deleted, parentId, name, quantity, notes, tags, valueCents };
    }
    case 'container': {
      const { type, parentId, labelId, name, notes, stackPosition, qrEnabled, qrToken } = record;
      const fields = { labelId, name, notes, stackPosition, qrEnabled, qrToken };
      return { type, id, createdAt, deleted, parentId, ...fields };
    }
    case 'area': {
      const { type, parentId, name, bounds, color } = record;
      return { type, id, createdAt, deleted, parentId, name, bounds, color };
    }
    case 'unit': {
      const { type, name, widthFt, lengthFt, gridFt, doorSide } = record;
      return { type, id, createdAt, deleted, name, widthFt, lengthFt, gridFt, doorSide };
    }
    case 'photo': {
      const { type, parentId, bytes } = record;
      return { type, id, createdAt, deleted, parentId, bytes };
    }
  }
}
