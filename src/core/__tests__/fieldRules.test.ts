import { checkName, checkNotes, checkQuantity, checkTags, checkUnitSide } from '../fieldRules';
import { parseCount, parseDecimal } from '../numberInput';

test.each(['-1', '1.5', '', '1000001', '1,000', 'two'])('rejects the quantity "%s"', (text) => {
  expect(checkQuantity(parseCount(text))?.code).toBe('integer_out_of_range');
});

test.each(['0', ' 2 ', '1000000'])('accepts the quantity "%s"', (text) => {
  expect(checkQuantity(parseCount(text))).toBeUndefined();
});

test.each(['0', '201', '', '1e2'])('rejects the unit side "%s"', (text) => {
  expect(checkUnitSide(parseDecimal(text))).toEqual({
    code: 'number_out_of_range',
    min: 1,
    max: 200,
  });
});

test('parses a decimal comma', () => {
  expect(parseDecimal('7,5')).toBe(7.5);
});

test('rejects a name of only spaces', () => {
  expect(checkName('  ')).toEqual({ code: 'required' });
});

test('counts a name in code points', () => {
  expect(checkName('📦'.repeat(200))).toBeUndefined();
  expect(checkName('📦'.repeat(201))).toEqual({ code: 'too_long', max: 200 });
});

test('rejects U+0000, which the server cannot store', () => {
  expect(checkNotes('a\0b')).toEqual({ code: 'invalid_character' });
});

test('rejects a 51st tag', () => {
  const tags = Array.from({ length: 51 }, (_, index) => `tag ${index}`);

  expect(checkTags(tags)).toEqual({ code: 'too_many_tags', max: 50 });
});
