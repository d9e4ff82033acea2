import { guessMatching } from '../columns';
import { buildImportPreview } from '../preview';
import { parseCsv } from '../table';
import { listRejections, readFirstRow } from './previewHelpers';

test.each([
  ['', 1],
  ['0', 0],
  ['2.0', 2],
  ['2,0', 2],
  [' 2 ', 2],
  ['２', 2],
  ['2 pcs', 2],
  ['1 200', 1200],
  ['1,200.00', 1200],
  ['1,000,000', 1_000_000],
])('reads the quantity "%s" as %d', async (text, quantity) => {
  expect(await readFirstRow(`item,quantity\nLamp,"${text}"`)).toMatchObject({ quantity });
});

test.each([
  ['invalid_quantity', 'quantity', '-1'],
  ['invalid_quantity', 'quantity', '1.5'],
  ['invalid_quantity', 'quantity', '0.500'],
  ['invalid_quantity', 'quantity', '2-3'],
  ['invalid_quantity', 'quantity', '2²'],
  ['ambiguous_quantity', 'quantity', '1,000'],
  ['ambiguous_quantity', 'quantity', '1.234'],
  ['quantity_too_large', 'quantity', '1000001'],
  ['location_too_long', 'area', 'a'.repeat(201)],
  ['label_too_long', 'box', 'a'.repeat(101)],
  ['notes_too_long', 'notes', 'a'.repeat(10_001)],
  ['tag_too_long', 'tags', 'a'.repeat(101)],
  ['too_many_tags', 'tags', Array.from({ length: 51 }, (_, index) => index).join(';')],
])('rejects a row with %s', async (reason, header, text) => {
  expect(await listRejections(`item,${header}\nLamp,"${text}"`)).toEqual([
    { lineNumber: 2, reason },
  ]);
});

test('limits a name by code points', async () => {
  const text = `item\n${'📦'.repeat(200)}\n${'a'.repeat(201)}`;

  expect(await listRejections(text)).toEqual([{ lineNumber: 3, reason: 'name_too_long' }]);
});

test('rejects a row whose cells an unquoted comma shifted', async () => {
  expect(await listRejections('item,box\nChair, oak,B-1\nLamp,B-2,,')).toEqual([
    { lineNumber: 2, reason: 'extra_cells' },
  ]);
});

test('rejects a row whose cells a stray quote merged', async () => {
  expect(await listRejections('item,qty,notes\n"Big" pan,2,"old"\n"12" pan",1,"a, b"')).toEqual([
    { lineNumber: 2, reason: 'stray_quote' },
  ]);
});

test.each([
  ['the header of a concatenated file', 'item,box\nLamp,B-1\n\ufeffitem,box'],
  ['a subtotal', 'item,qty\nLamp,2\nSubtotal,2\nRug,1'],
  ['a horizontal rule', 'item,box\nLamp,B-1\n---,---'],
  ['a repeated header', 'item,box\nLamp,B-1\nitem,box'],
  ['a total', 'item,qty\nLamp,2\nTotal,2'],
  ['a German total', 'Gegenstand;Anzahl\nLampe;2\nSumme:;2'],
  ['a Sortly folder', 'Entry Name,Entry Type\nLamp,Item\nGarage,Folder'],
  ['a Homebox location', 'HB.name,HB.url\nLamp,/item/1\nAttic,/location/2'],
])('does not import %s as an item', async (_, text) => {
  expect(await listRejections(text)).toEqual([{ lineNumber: 3, reason: 'not_an_item' }]);
});

test.each([
  ['Location', 'Garage', 'Garage', ''],
  ['Location', 'Living/Dining', 'Living/Dining', ''],
  ['Location', 'Garage > Bin 4', 'Garage', 'Bin 4'],
  ['Location', 'Home / Garage / Bin 4', 'Home / Garage', 'Bin 4'],
  ['HB.location', 'Home /Garage/Bin 4 ', 'Home / Garage', 'Bin 4'],
  ['Room', 'Living / Dining', 'Living / Dining', ''],
])('reads the %s "%s"', async (header, text, areaName, containerLabel) => {
  expect(await readFirstRow(`Name,${header}\nLamp,${text}`)).toMatchObject({
    areaName,
    containerLabel,
  });
});

test('keeps a whole path as the area when another column names the container', async () => {
  expect(await readFirstRow('Name,Where,Box\nLamp,Garage > Shelf,B-1')).toMatchObject({
    areaName: 'Garage / Shelf',
    containerLabel: 'B-1',
  });
});

test('merges tag columns without blanks or repeats', async () => {
  const row = await readFirstRow('Name,Category,Tags\nLamp,Lighting,"fragile, , lighting"');

  expect(row.tags).toEqual(['Lighting', 'fragile']);
});

test.each([
  ['$1,234.50', { valueCents: 123_450, notes: '' }],
  ['n/a', { valueCents: null, notes: '' }],
  ['20 to 30', { valueCents: null, notes: 'Price: 20 to 30', hasUnreadableValue: true }],
])('reads the value "%s"', async (text, fields) => {
  expect(await readFirstRow(`Name,Price\nLamp,"${text}"`)).toMatchObject(fields);
});

test('appends unmatched columns to the notes on request', async () => {
  const table = await parseCsv('Name,Brand,Notes,Colour\nLamp,Ikea,Dented,');
  const matching = { ...guessMatching(table), appendsUnmatchedColumns: true };

  expect((await buildImportPreview(table, matching)).rows[0].notes).toBe('Dented\nBrand: Ikea');
});
