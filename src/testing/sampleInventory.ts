import { AREA_COLORS, type Bounds, type InventoryRecord } from '@/core/records';

import { buildArea, buildContainer, buildItem, buildUnit } from './recordBuilders';

const [BLUE, GREEN, ORANGE, PURPLE, YELLOW, TEAL] = AREA_COLORS;

function toBounds(x: number, y: number, w: number, h: number): Bounds {
  return { x, y, w, h };
}

/** Adds `records`, the list of the named records with each parent before its children. */
function addRecordList<Named extends Record<string, InventoryRecord>>(namedRecords: Named) {
  return { ...namedRecords, records: Object.values<InventoryRecord>(namedRecords) };
}

/** "Unit 214": a 10 × 15 ft unit with six areas, seven containers and sixteen items. */
export function buildSampleInventory() {
  const unit = buildUnit({ name: 'Unit 214', widthFt: 10, lengthFt: 15 });
  const buildUnitArea = (name: string, color: string, bounds: Bounds) =>
    buildArea(unit.id, { name, color, bounds });

  const areas = {
    furniture: buildUnitArea('Furniture', PURPLE, toBounds(0, 0, 6, 4)),
    holiday: buildUnitArea('Holiday', ORANGE, toBounds(6, 0, 4, 4)),
    kitchen: buildUnitArea('Kitchen', GREEN, toBounds(0, 4, 4, 5)),
    camping: buildUnitArea('Camping', BLUE, toBounds(6, 5, 4, 4)),
    tools: buildUnitArea('Tools', TEAL, toBounds(0, 10, 3, 4)),
    books: buildUnitArea('Books', YELLOW, toBounds(7, 10, 3, 4)),
  };
  const containers = {
    campingBox: buildContainer(areas.camping.id, { labelId: 'B-14', stackPosition: 'top' }),
    sleepingBox: buildContainer(areas.camping.id, { labelId: 'B-2', name: 'Sleeping gear' }),
    holidayBox: buildContainer(areas.holiday.id, { labelId: 'H-1' }),
    kitchenBox: buildContainer(areas.kitchen.id, { labelId: 'K-7', name: 'Pots and pans' }),
    toolBox: buildContainer(areas.tools.id, { labelId: 'T-2', stackPosition: 'bottom' }),
    bookBox: buildContainer(areas.books.id, { labelId: 'B-10' }),
    unplacedBox: buildContainer(unit.id, { labelId: 'B-15' }),
  };
  const { campingBox, holidayBox, kitchenBox, toolBox } = containers;
  const items = {
    lantern: buildItem(campingBox.id, {
      name: 'Camping lantern',
      quantity: 2,
      tags: ['outdoor', 'fragile'],
      notes: 'Batteries are in the side pocket.',
      valueCents: 3500,
    }),
    compass: buildItem(campingBox.id, { name: 'Compass', tags: ['outdoor'] }),
    flashlight: buildItem(campingBox.id, { name: 'Flashlight', quantity: 3, tags: ['outdoor'] }),
    tent: buildItem(campingBox.id, { name: 'Two-person tent', tags: ['outdoor'] }),
    sleepingBag: buildItem(containers.sleepingBox.id, { name: 'Sleeping bag', quantity: 2 }),
    blanket: buildItem(holidayBox.id, { name: 'Wool blanket' }),
    stringLights: buildItem(holidayBox.id, { name: 'String lights', quantity: 4 }),
    dutchOven: buildItem(kitchenBox.id, { name: 'Dutch oven', valueCents: 12_000 }),
    wineGlass: buildItem(kitchenBox.id, { name: 'Wine glass', quantity: 8, tags: ['fragile'] }),
    drill: buildItem(toolBox.id, { name: 'Cordless drill', valueCents: 9900 }),
    hammer: buildItem(toolBox.id, { name: 'Hammer' }),
    photoAlbum: buildItem(containers.bookBox.id, { name: 'Photo album', quantity: 5 }),
    painting: buildItem(areas.furniture.id, { name: 'Landscape painting', tags: ['fragile'] }),
    table: buildItem(areas.furniture.id, { name: 'Oak dining table', valueCents: 65_000 }),
    chair: buildItem(areas.furniture.id, { name: 'Dining chair', quantity: 4 }),
    unsortedFan: buildItem(unit.id, { name: 'Desk fan' }),
  };
  return addRecordList({ unit, ...areas, ...containers, ...items });
}

/** "Mom’s garage": a second, sparsely filled unit. */
export function buildSampleGarage() {
  const garage = buildUnit({ name: 'Mom’s garage', widthFt: 20, lengthFt: 20 });
  const buildGarageArea = (name: string, color: string, bounds: Bounds) =>
    buildArea(garage.id, { name, color, bounds });

  const backShelves = buildGarageArea('Back shelves', TEAL, toBounds(0, 0, 20, 4));
  const workbench = buildGarageArea('Workbench', YELLOW, toBounds(0, 5, 4, 9));
  const garden = buildGarageArea('Garden', GREEN, toBounds(15, 5, 5, 6));
  const cableBox = buildContainer(backShelves.id, { labelId: 'G-3' });
  const lanCables = buildItem(cableBox.id, { name: 'LAN cables', quantity: 6 });
  return addRecordList({ garage, backShelves, workbench, garden, cableBox, lanCables });
}
