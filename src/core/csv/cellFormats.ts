/** The cell formats that export writes and import reads back. */

/**
 * Text that a spreadsheet would evaluate, which export prefixes with an apostrophe. Text that
 * already has such a prefix gets one more, so that removing one always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function readCell(cell: string | undefined): string {
  if (!cell) return '';
  const text = cell.trim();
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins with semicolons. A backslash escapes a semicolon or backslash inside a tag. */
export function joinEscapedTags(tags: readonly string[]): string {
  return tags.map((tag) => tag.replace(/[\\;]/g, '\\$&')).join(';');
}

export function splitEscapedTags(text: string): string[] {
  if (!text.includes('\\')) return text.split(';');
  const escapedTags = text.match(/(?:\\[\\;]|[^;])+/g) ?? [];
  return escapedTags.map((tag) => tag.replace(/\\([\\;])/g, '$1'));
}
