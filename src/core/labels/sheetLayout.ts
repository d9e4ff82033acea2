import { POINTS_PER_MM } from '../paperSizes';
import type { Container } from '../records';
import { getLabelsPerPage, type SheetFormat } from './sheetFormats';

export const MAX_PRINTER_OFFSET_MM = 5;

interface SheetOptions {
  format: SheetFormat;
  /** Number of labels at the start of the first page that are already used. */
  skippedCount: number;
  /** Moves every label to the right (x) and down (y). */
  offsetMm: { x: number; y: number };
}

/** In points from the page's top left corner. */
export interface SlotPosition {
  x: number;
  y: number;
}

export interface PositionedLabel extends SlotPosition {
  container: Container;
}

/** Returns the top left corner of each label on a page, row by row. */
export function listSlotPositions(format: SheetFormat): SlotPosition[] {
  const { origin, pitch, columnCount } = format;
  return Array.from({ length: getLabelsPerPage(format) }, (_, slotIndex) => ({
    x: origin.x + (slotIndex % columnCount) * pitch.x,
    y: origin.y + Math.floor(slotIndex / columnCount) * pitch.y,
  }));
}

/** Returns the labels of each page. */
export function paginateLabels(
  containers: readonly Container[],
  { format, skippedCount, offsetMm }: SheetOptions,
): PositionedLabel[][] {
  const positions = listSlotPositions(format).map(({ x, y }) => ({
    x: x + offsetMm.x * POINTS_PER_MM,
    y: y + offsetMm.y * POINTS_PER_MM,
  }));
  const pageCount = Math.ceil((skippedCount + containers.length) / positions.length);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    positions.flatMap((position, slotIndex) => {
      const container = containers[pageIndex * positions.length + slotIndex - skippedCount];
      return container ? { ...position, container } : [];
    }),
  );
}
