import { POINTS_PER_INCH as INCH, POINTS_PER_MM as MM, type PaperName } from '../paperSizes';

export const SHEET_FORMAT_IDS = [
  'avery5160',
  'avery5163',
  'plainLetter',
  'averyL7160',
  'averyL7163',
  'plainA4',
] as const;
export type SheetFormatId = (typeof SHEET_FORMAT_IDS)[number];

/** Lengths are in points. */
export interface SheetFormat {
  paperName: PaperName;
  columnCount: number;
  rowCount: number;
  labelSize: { width: number; height: number };
  /** The top left corner of the first label. */
  origin: { x: number; y: number };
  /** The distance between the corners of adjacent labels. */
  pitch: { x: number; y: number };
  hasCutLines?: boolean;
}

export const SHEET_FORMATS: Record<SheetFormatId, SheetFormat> = {
  avery5160: {
    paperName: 'letter',
    columnCount: 3,
    rowCount: 10,
    labelSize: { width: 2.625 * INCH, height: 1 * INCH },
    origin: { x: 0.1875 * INCH, y: 0.5 * INCH },
    pitch: { x: 2.75 * INCH, y: 1 * INCH },
  },
  avery5163: {
    paperName: 'letter',
    columnCount: 2,
    rowCount: 5,
    labelSize: { width: 4 * INCH, height: 2 * INCH },
    origin: { x: 0.15625 * INCH, y: 0.5 * INCH },
    pitch: { x: 4.1875 * INCH, y: 2 * INCH },
  },
  plainLetter: {
    paperName: 'letter',
    columnCount: 2,
    rowCount: 5,
    labelSize: { width: 3.75 * INCH, height: 2 * INCH },
    origin: { x: 0.5 * INCH, y: 0.5 * INCH },
    pitch: { x: 3.75 * INCH, y: 2 * INCH },
    hasCutLines: true,
  },
  averyL7160: {
    paperName: 'a4',
    columnCount: 3,
    rowCount: 7,
    labelSize: { width: 63.5 * MM, height: 38.1 * MM },
    origin: { x: 7.25 * MM, y: 15.15 * MM },
    pitch: { x: 66 * MM, y: 38.1 * MM },
  },
  averyL7163: {
    paperName: 'a4',
    columnCount: 2,
    rowCount: 7,
    labelSize: { width: 99.1 * MM, height: 38.1 * MM },
    origin: { x: 4.65 * MM, y: 15.15 * MM },
    pitch: { x: 101.6 * MM, y: 38.1 * MM },
  },
  plainA4: {
    paperName: 'a4',
    columnCount: 2,
    rowCount: 5,
    labelSize: { width: 93 * MM, height: 54 * MM },
    origin: { x: 12 * MM, y: 13.5 * MM },
    pitch: { x: 93 * MM, y: 54 * MM },
    hasCutLines: true,
  },
};

export const DEFAULT_SHEET_FORMAT_IDS: Record<PaperName, SheetFormatId> = {
  letter: 'avery5160',
  a4: 'averyL7160',
};

export function getLabelsPerPage(format: SheetFormat): number {
  return format.columnCount * format.rowCount;
}
