import { windows1252fromString } from '@exodus/bytes/single-byte.js';

import { LIMITS } from '../../limits';
import { assignField, guessMatching } from '../columns';
import { buildImportPreview } from '../preview';
import { MAX_COLUMN_COUNT } from '../rows';
import { overrideHeader, parseCsv } from '../table';
import { listRejections, previewCsv, readFirstRow } from './previewHelpers';

const CLEAN_TEXT = 'item,quantity,tags,notes\nCrème jug,2,a;b,"5 €\nchipped"\nÉtagère,1,,\n';

async function readItems(content) {
  const { rows, rejectedRows } = await previewCsv(content);
  return { rows: rows.map(({ lineNumber, ...fields }) => fields), rejectedRows };
}

test('reads a clean file', async () => {
  expect((await readItems(CLEAN_TEXT)).rows).toMatchObject([
    { name: 'Crème jug', quantity: 2, tags: ['a', 'b'], notes: '5 €\nchipped' },
    { name: 'Étagère', quantity: 1, tags: [], notes: '' },
  ]);
});

test.each(
  Object.entries({
    semicolons: CLEAN_TEXT.replace('a;b', '"a;b"').replaceAll(',', ';'),
    tabs: CLEAN_TEXT.replaceAll(',', '\t'),
    'a sep line': `sep=;\n${CLEAN_TEXT.replace('a;b', '"a;b"').replaceAll(',', ';')}`,
    'a UTF-8 BOM': `\ufeff${CLEAN_TEXT}`,
    'UTF-16LE': Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'),
    'UTF-16BE': Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le').swap16(),
    'UTF-16 without a BOM': Buffer.from(CLEAN_TEXT, 'utf16le'),
    'Windows-1252': windows1252fromString(CLEAN_TEXT),
    CRLF: CLEAN_TEXT.replaceAll('\n', '\r\n'),
    CR: CLEAN_TEXT.replaceAll('\n', '\r'),
    'mixed line endings': CLEAN_TEXT.replace('\n', '\r\n'),
    'title rows': `Garage; spring; 2027\nName:,Ana Ruiz\n\n${CLEAN_TEXT}`,
    'blank rows': `\n${CLEAN_TEXT.replace('Éta', ',,,\n  \nÉta')}\n\n`,
    'padded rows': CLEAN_TEXT.replace('notes', `notes${','.repeat(16_380)}`),
    'short rows': CLEAN_TEXT.replace(',1,,', ''),
    'other header spellings': CLEAN_TEXT.replace('item,quantity', ' ITEM , Quantity '),
    'a space after each comma': CLEAN_TEXT.replaceAll(',', ', '),
    'a DOS end-of-file mark': `${CLEAN_TEXT}\x1a`,
    'a code fence': `\`\`\`csv\n${CLEAN_TEXT}\`\`\`\n`,
  }),
)('gives the result of a clean file for %s', async (_, content) => {
  expect(await readItems(content)).toEqual(await readItems(CLEAN_TEXT));
});

test('counts sep lines, titles, blank rows and quoted line breaks in line numbers', async () => {
  const text = 'sep=,\nMy things\n\nitem,notes\nLamp,"one\ntwo"\n\n,no name\n';

  expect(await listRejections(text)).toEqual([{ lineNumber: 8, reason: 'missing_name' }]);
});

test('keeps rows and line numbers across the chunks of a large file', async () => {
  const { rows } = await previewCsv(`item,notes\n${'Lamp,"a ""tall"",\nold"\n'.repeat(30_000)}`);

  expect(rows.filter((row) => row.notes === 'a "tall",\nold')).toHaveLength(30_000);
  expect(rows.at(-1).lineNumber).toBe(60_000);
});

test('keeps characters that span two chunks of a large file', async () => {
  const { rows } = await previewCsv(`item\n${'📦📦📦\n'.repeat(20_000)}`);

  expect(rows.filter((row) => row.name === '📦📦📦')).toHaveLength(20_000);
});

test('keeps the commas of a single column', async () => {
  expect(await readFirstRow('Name\nChair, oak')).toMatchObject({ name: 'Chair, oak' });
});

test('keeps an inch mark', async () => {
  expect(await readFirstRow('Name,Qty\nMonitor 24",2')).toMatchObject({ name: 'Monitor 24"' });
});

test('lets a file without a header be matched by hand', async () => {
  const table = await parseCsv('Lamp;2\nBox;3\n');
  const matching = guessMatching(table);
  const columns = assignField(assignField(matching.columns, 0, 'name'), 1, 'quantity');

  expect((await buildImportPreview(table, { ...matching, columns })).rows).toMatchObject([
    { name: 'Lamp', quantity: 2 },
    { name: 'Box', quantity: 3 },
  ]);
});

test.each([
  'Lamp,Lighting,1\nHammer,Tools,2\nRug,Decor,1',
  'Hammer,Tools,Garage\nRug,Decor,Attic',
  'Lamp\nTools\nRug',
])('finds no header in %p', async (text) => {
  expect((await parseCsv(text)).header).toBeUndefined();
});

test.each([
  ['Part,Bin\nBolt,A', 1],
  ['Name,Kept in\nLamp,Attic\nTools,Box\nRug,Attic', 1],
  ['Name,Notes\nLamp\nLabels,item\nRug,old', 1],
  ['Item:,Colour:\nLamp,red', 1],
  ['Items\nName,Colour\nLamp,red', 2],
  ['Inventory; items; 2027\nItem,Colour\nLamp,red', 2],
  ['Name:,Ana,Room:,Garage\nItem,Colour\nLamp,red', 2],
])('finds the header of %p on line %d', async (text, lineNumber) => {
  expect((await parseCsv(text)).header).toMatchObject({ lineNumber });
});

test('lets an unrecognized first row be used as the header', async () => {
  const table = overrideHeader(await parseCsv('Esine,Määrä\nNaulat,40\n'), true);

  expect(table).toMatchObject({ header: { lineNumber: 1 }, rows: [{ cells: ['Naulat', '40'] }] });
});

test('accepts exactly the row limit', async () => {
  const table = await parseCsv(`item\n${'a\n'.repeat(LIMITS.csvRowCount)}`);

  expect(table.rows).toHaveLength(LIMITS.csvRowCount);
});

test('stops reading soon after the row limit', async () => {
  const reportProgress = jest.fn();

  await expect(parseCsv('a\n'.repeat(10_000_000), reportProgress)).rejects.toMatchObject({
    code: 'too_many_rows',
  });
  expect(reportProgress).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', '', { code: 'empty' }],
  ['a header alone', 'item,quantity\n', { code: 'empty' }],
  ['an .xlsx file', Buffer.from('504b030414000600', 'hex'), { code: 'workbook' }],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { code: 'workbook' }],
  ['a JPEG', Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'), { code: 'not_text' }],
  ['a PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), { code: 'not_text' }],
  ['a PDF', '%PDF-1.7\n1 0 obj', { code: 'not_text' }],
  ['an unclosed quote', 'item,qty\nA,1\n"B,2\nC,3\n', { code: 'unclosed_quote', lineNumber: 3 }],
  ['a stray quote on the last line', 'item,qty\n"Big" pan,2', { code: 'unclosed_quote' }],
  ['an unbounded row', `item\n${'a'.repeat(2_000_000)}`, { code: 'row_too_long', lineNumber: 2 }],
  [
    'one column too many',
    `item${',a'.repeat(MAX_COLUMN_COUNT)}\nLamp`,
    { code: 'too_many_columns' },
  ],
  ['one row too many', `item\n${'a\n'.repeat(LIMITS.csvRowCount + 1)}`, { code: 'too_many_rows' }],
])('refuses %s', async (_, content, problem) => {
  await expect(previewCsv(content)).rejects.toMatchObject({ problem });
});
