import { recognizeHeader } from './headers';

type Cells = readonly string[];

export const MAX_TITLE_ROW_COUNT = 20;
const MAX_HEADER_LENGTH = 60;
const NAME_COLUMN_SCORE = 2;
/** Lower than the score of any other header. */
const FORM_ROW_SCORE = 1;
/** Small enough that the number of columns only breaks ties. */
const COLUMN_SCORE = 0.001;
const NUMBER_EXCEPT_YEAR = /^(?!20\d\d$)\d+(?:[.,]\d+)?$/;
/** Headers that are also common item names, categories or locations. */
const AMBIGUOUS_HEADER =
  /^(?:tools?|parts?|equipment|model|box|bin|container|tote|carton|crate|tub|kit|folder|shelf|rack|storage)$/i;

/** A header names the item or two other fields, and holds no number except a year. */
function scoreFields(texts: Cells, isFirstRow: boolean): number {
  if (texts.some((text) => NUMBER_EXCEPT_YEAR.test(text))) return 0;
  const headers = texts.filter((text) => text.length <= MAX_HEADER_LENGTH && recognizeHeader(text));
  // "Part, Bin" on the first row is a header, and "Hammer, Tools, Garage" is not.
  const isAmbiguous = headers.every((header) => AMBIGUOUS_HEADER.test(header));
  if (isAmbiguous && !(isFirstRow && headers.length > texts.length / 2)) return 0;

  const fields = new Set(headers.map(recognizeHeader));
  if (!fields.has('name') && fields.size < 2) return 0;
  // A form above the table has rows such as "Name:, Ana, Room:, Garage".
  if (headers.every((header) => header.endsWith(':'))) return FORM_ROW_SCORE;
  return fields.size + (fields.has('name') ? NAME_COLUMN_SCORE : 0);
}

/** Scores each leading row of `rows` as the header. A row that cannot be the header scores 0. */
export function scoreHeaderRows(rows: readonly Cells[]): number[] {
  return rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((cells, index) => {
    const texts = cells.map((cell) => cell.trim()).filter(Boolean);
    const score = scoreFields(texts, index === 0);
    // A title shares fewer columns with the following rows than the header does.
    const rowLengths = rows.slice(index + 1, MAX_TITLE_ROW_COUNT + 2).map((row) => row.length);
    const sharedColumnCount = Math.min(texts.length, Math.max(0, ...rowLengths));
    return score > 0 ? score + sharedColumnCount * COLUMN_SCORE : 0;
  });
}
