export interface ItemListLine {
  /** One-based, counting blank lines. */
  lineNumber: number;
  name: string;
  quantity: number;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** The bullet or checkbox of a line that was copied from a notes app. */
const LIST_MARKER = /^(?:[-*–—](?:\s+|$)|[•◦·▪☐☑✓]\s*)?(?:\[[ x]?\]\s*)?/i;
/** "3 x cup" and "3x cup", but not "2x4 lumber" or "3 xylophones". U+0445 is Cyrillic. */
const LEADING_QUANTITY = /^(\d+)\s*[x×\u0445]\s+(.+)$/i;
/** "2 x 4 lumber" and "4 x 40mm screws", but not "4 x 60W bulb" or "3 x 2x4 lumber". */
const LEADING_SIZE = /^\d+\s+[x×\u0445]\s+\d[\d.,/]*(?:mm|cm|m|in|inch|ft)?(?:[\s"'”’]|$)/i;

function parseLine(line: string): Omit<ItemListLine, 'lineNumber'> {
  const [, quantityText, name] = LEADING_QUANTITY.exec(line) ?? [];
  if (name === undefined || LEADING_SIZE.test(line)) return { name: line, quantity: 1 };
  return { name, quantity: Number(quantityText) };
}

/** Parses one item per line. The values are not yet checked against the limits. */
export function parseItemList(text: string): ItemListLine[] {
  return text.split(LINE_BREAK).flatMap((rawLine, index) => {
    const line = rawLine.trim().replace(LIST_MARKER, '');
    return line === '' ? [] : { lineNumber: index + 1, ...parseLine(line) };
  });
}
