import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../../inventoryIndex';
import { getRecordName } from '../../recordFields';
import { SearchIndex } from '../searchIndex';

const unit = buildUnit();

function searchRecords(records, request) {
  const inventory = buildInventory([unit, ...records]);
  return new SearchIndex(() => inventory).search(request);
}

function searchNames(records, request) {
  return searchRecords(records, request).rows.map((row) => getRecordName(row.record));
}

function buildItems(...names) {
  return names.map((name) => buildItem(unit.id, { name }));
}

describe('matching', () => {
  const items = buildItems(
    ...['Étagère', 'Гвозди', '겨울 이불', '冬用タイヤ', 'Łódź poster', 'Große Vase', 'ΦΑΚΟΣ'],
    ...['USB-C', 'USB-A', 'Hammer', 'Lamp', 'Mom’s quilt', 'Drill 123456', '🎄 stand'],
  );

  test.each([
    ['etagere', 'Étagère'],
    ['étagère', 'Étagère'],
    ['гвозди', 'Гвозди'],
    ['겨울 이불', '겨울 이불'],
    ['タイヤ', '冬用タイヤ'],
    ['lodz', 'Łódź poster'],
    ['grosse', 'Große Vase'],
    ['φακός', 'ΦΑΚΟΣ'],
    ['usbc', 'USB-C'],
    ['usb-c', 'USB-C'],
    ["mom's", 'Mom’s quilt'],
    ['mmer', 'Hammer'],
    ['  poster   lodz ', 'Łódź poster'],
    ['🎄', '🎄 stand'],
  ])('%p finds only %p', (query, expectedName) => {
    expect(searchRecords(items, { query })).toMatchObject({
      rows: [{ record: { name: expectedName } }],
      isApproximate: false,
    });
  });

  test.each([
    ['احمد', 'أحمد'],
    ['كتاب', 'كتـــاب'],
    ['2x4', '2×4 lumber'],
    ["kid's", 'Kid´s cap'],
    ["м'яч", 'Мʼяч'],
    ['❤\ufe0f', '❤ mug'],
  ])('%p matches the spelling %p exactly', (query, name) => {
    expect(searchRecords(buildItems(name), { query })).toMatchObject({
      totalCount: 1,
      isApproximate: false,
    });
  });

  test('a hyphenated query finds the spelling with a space', () => {
    expect(searchNames(buildItems('T shirt', 'Shirt'), { query: 't-shirt' })).toEqual(['T shirt']);
  });

  test.each([
    ['hammre', 'Hammer'],
    ['hamer', 'Hammer'],
    ['hammmer', 'Hammer'],
    ['hanmer', 'Hammer'],
    ['гвозид', 'Гвозди'],
    ['гвазди', 'Гвозди'],
    ['lodz psoter', 'Łódź poster'],
  ])('%p finds %p despite a typo', (query, expectedName) => {
    expect(searchRecords(items, { query })).toMatchObject({
      rows: [{ record: { name: expectedName } }],
      isApproximate: true,
    });
  });

  test.each([
    ['a word that matches nothing', 'hammer lamp'],
    ['a wrong first letter', 'jammer'],
    ['two typos', 'hannre'],
    ['a typo in four letters', 'lmap'],
    ['a wrong digit', '123465'],
    ['a blank query', '  '],
    ['punctuation alone', '.*(['],
  ])('finds nothing for %s', (_, query) => {
    expect(searchNames(items, { query })).toEqual([]);
  });

  test('forgives no typo when something matches exactly', () => {
    expect(searchNames(buildItems('Hamper', 'Hammer'), { query: 'hamper' })).toEqual(['Hamper']);
  });
});

describe('fields', () => {
  const area = buildArea(unit.id, { name: 'Shelves' });
  const container = buildContainer(area.id, { labelId: 'B-14', name: 'Summer', notes: 'Heavy' });
  const item = buildItem(container.id, { name: 'Lantern', tags: ['outdoor'], notes: 'No\nwick' });
  const records = [area, container, item];

  test.each([
    ['outdoor', ['Lantern']],
    ['wick', ['Lantern']],
    ['heavy', ['B-14']],
    ['b14', ['B-14', 'Lantern']],
    ['summer', ['B-14', 'Lantern']],
    ['shelves', ['Shelves', 'B-14', 'Lantern']],
    ['shelves b-14 outdoor lan', ['Lantern']],
  ])('%p finds %p', (query, expectedNames) => {
    expect(searchNames(records, { query })).toEqual(expectedNames);
  });

  test('returns the location of each row', () => {
    expect(searchRecords(records, { query: 'lantern' }).rows).toEqual([
      { record: item, location: { unit, area, container } },
    ]);
  });
});

describe('ranking', () => {
  test('orders by whole name, word, prefix, infix and notes', () => {
    const records = [
      buildItem(unit.id, { name: 'Adapter', notes: 'lan' }),
      ...buildItems('Blanket', 'Camping lantern', 'Grey LAN cable', 'LAN'),
    ];

    expect(searchNames(records, { query: 'lan' })).toEqual([
      'LAN',
      'Grey LAN cable',
      'Camping lantern',
      'Blanket',
      'Adapter',
    ]);
  });

  test('orders by whether all, some or none of the words are in the name', () => {
    const records = [
      buildItem(unit.id, { name: 'Adapter', notes: 'red desk lamp' }),
      buildItem(unit.id, { name: 'Desk', notes: 'red lamp' }),
      buildItem(unit.id, { name: 'Shredder desk clamp' }),
    ];

    expect(searchNames(records, { query: 'red desk lamp' })).toEqual([
      'Shredder desk clamp',
      'Desk',
      'Adapter',
    ]);
  });

  test('sorts Box 2 before Box 10', () => {
    expect(searchNames(buildItems('Box 10', 'Box 2'), { query: 'box' })).toEqual([
      'Box 2',
      'Box 10',
    ]);
  });

  test('keeps the best rows within the limit and counts all matches', () => {
    const records = buildItems('Blanket', 'Planter', 'Lantern');

    expect(searchRecords(records, { query: 'lan', limit: 1 })).toMatchObject({
      rows: [{ record: { name: 'Lantern' } }],
      totalCount: 3,
    });
  });
});

describe('filters', () => {
  const otherUnit = buildUnit();
  const records = [
    otherUnit,
    buildItem(unit.id, { name: 'Desk lamp', tags: ['Fragile'] }),
    buildItem(unit.id, { name: 'Mirror', tags: ['fragile'] }),
    buildItem(otherUnit.id, { name: 'Floor lamp', tags: ['not fragile'] }),
  ];

  test('restricts the results to one unit', () => {
    expect(searchNames(records, { query: 'lamp', unitId: otherUnit.id })).toEqual(['Floor lamp']);
  });

  test('restricts the results to one whole tag', () => {
    expect(searchNames(records, { query: 'lamp', tag: 'fragile' })).toEqual(['Desk lamp']);
  });

  test('lists every item of a tag for a blank query', () => {
    expect(searchNames(records, { query: '', tag: 'fragile' })).toEqual(['Desk lamp', 'Mirror']);
  });
});
