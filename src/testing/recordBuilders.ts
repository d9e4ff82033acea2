import { randomBytes, randomUUID } from 'node:crypto';

import type { Area, Container, Item, Photo, Unit } from '../core/records';

export const testGenerators = {
  createId: (): string => randomUUID(),
  createQrToken: () => randomBytes(16).toString('hex'),
  getCurrentDate: () => new Date(),
};

function buildBase() {
  return { id: testGenerators.createId(), createdAt: '2027-01-01T12:00:00.000Z', deleted: false };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  const fields = { name: 'Unit 214', widthFt: 10, lengthFt: 10, gridFt: 1 };
  return { type: 'unit', ...buildBase(), ...fields, doorSide: 'bottom', ...overrides };
}

export function buildArea(parentId: string, overrides: Partial<Area> = {}): Area {
  const fields = { name: 'Camping', bounds: { x: 0, y: 0, w: 4, h: 4 }, color: '#5B8DEF' };
  return { type: 'area', ...buildBase(), parentId, ...fields, ...overrides };
}

export function buildContainer(parentId: string, overrides: Partial<Container> = {}): Container {
  const fields = { labelId: 'B-1', name: '', notes: '', stackPosition: null, qrEnabled: true };
  const qrToken = testGenerators.createQrToken();
  return { type: 'container', ...buildBase(), parentId, ...fields, qrToken, ...overrides };
}

export function buildItem(parentId: string, overrides: Partial<Item> = {}): Item {
  const fields = { name: 'Lantern', quantity: 1, notes: '', tags: [], valueCents: null };
  return { type: 'item', ...buildBase(), parentId, ...fields, ...overrides };
}

export function buildPhoto(parentId: string, overrides: Partial<Photo> = {}): Photo {
  return { type: 'photo', ...buildBase(), parentId, bytes: 1000, ...overrides };
}
