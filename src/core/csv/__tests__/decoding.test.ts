import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder, windows1252fromString } from '@exodus/bytes/single-byte.js';

import { decodeCsv } from '../decoding';
import { previewCsv } from './previewHelpers';

test.each([
  ['UTF-8', Buffer.from],
  ['Windows-1252', windows1252fromString],
])('detects %s from one accent at the end of a long file', async (_, encode) => {
  const { rows } = await previewCsv(encode(`item\n${'The old lamp\n'.repeat(5000)}Café table`));

  expect(rows.at(-1).name).toBe('Café table');
});

test.each([
  ['windows-1251', createSinglebyteEncoder, 'Стол письменный'],
  ['windows-1253', createSinglebyteEncoder, 'Καρέκλα για τον κήπο'],
  ['shift_jis', createMultibyteEncoder, '折りたたみ椅子とテント'],
  ['euc-kr', createMultibyteEncoder, '접이식 의자'],
])('reads a file in %s', async (encoding, createEncoder, name) => {
  const { rows } = await previewCsv(createEncoder(encoding)(`item\n${`${name}\n`.repeat(10)}`));

  expect(rows[0].name).toBe(name);
});

test('reads Windows-1251 among English headers and names', async () => {
  const text = 'item,quantity,notes\nWinter coats,2,in the attic\nСтол письменный,1,\n';

  expect(await decodeCsv(createSinglebyteEncoder('windows-1251')(text))).toBe(text);
});

test.each(['Name\nè', 'Name\nTile ½×¼', 'Name\nJÚLÍ'])('reads %p as Windows-1252', async (text) => {
  expect(await decodeCsv(windows1252fromString(text))).toBe(text);
});

test.each(['Name\nA', 'Name\r\n의자'])('reads %p as UTF-16 without a BOM', async (text) => {
  expect(await decodeCsv(Buffer.from(text, 'utf16le'))).toBe(text);
});

test('refuses a UTF-8 file that continues in another encoding', async () => {
  const bytes = Buffer.concat([Buffer.from('\ufeffName\nCafé\n'), windows1252fromString('Décor')]);

  await expect(decodeCsv(bytes)).rejects.toMatchObject({ code: 'invalid_encoding' });
});
