export interface ItemListLine {
  /** One-based, counting blank lines. */
  lineNumber: number;
  name: string;
  quantity: number;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const LEADING_BULLET = /^[-*•◦–](?:\s+|$)/;
/** "3 x wine glass" and "3x wine glass", but not "2x4 lumber" or "3 xylophones". */
const LEADING_QUANTITY = /^(\d+)\s*[x×]\s+(.+)$/i;
/** The rest of a size such as "2 x 4 lumber", unlike the whole size in "3 x 2x4 lumber". */
const SIZE_REMAINDER = /^\d(?!\d*[x×]\d)/i;

function parseLine(line: string): Omit<ItemListLine, 'lineNumber'> {
  const [, quantityText, name] = LEADING_QUANTITY.exec(line) ?? [];
  if (name === undefined || SIZE_REMAINDER.test(name)) return { name: line, quantity: 1 };
  return { name, quantity: Number(quantityText) };
}

/** Parses one item per line. The values are not yet checked against the limits. */
export function parseItemList(text: string): ItemListLine[] {
  return text.split(LINE_BREAK).flatMap((rawLine, index) => {
    const line = rawLine.trim().replace(LEADING_BULLET, '');
    return line === '' ? [] : { lineNumber: index + 1, ...parseLine(line) };
  });
}
