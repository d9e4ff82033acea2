import { parseCount, parseDecimal } from '../numberInput';

test.each(['7.5', ' 7,5 ', '٧٫٥', '۷٫۵', '७.५', '７．５'])('reads %p as 7.5', (text) => {
  expect(parseDecimal(text)).toBe(7.5);
});

test.each(['', '1e3', '0x10', '1,2,3', '2²'])('does not read %p as a number', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

test.each(['1,000', '1.000'])('refuses the ambiguous count %p', (text) => {
  expect(parseCount(text)).toBeNaN();
});
