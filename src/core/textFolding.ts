const NON_ASCII = /[\u0080-\uffff]/;
const ACCENT_MARK = /(?=\p{M})\p{Diacritic}/gu;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes differences of letter case, accents and character width. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_MARK, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter] ?? letter);
}
