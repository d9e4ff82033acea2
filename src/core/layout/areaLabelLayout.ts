import type { Size } from './viewport';

/** In points, at a font scale of 1. */
export const AREA_LABEL_TYPE = { fontSize: 14, smallFontSize: 12, lineHeight: 17 };

/** Average character widths in em, which spare measuring up to 500 labels on each redraw. */
const NAME_CHARACTER_WIDTH = 0.61;
const DETAIL_CHARACTER_WIDTH = 0.48;
const HORIZONTAL_PADDING = 4;
const VERTICAL_PADDING = 1;
const MIN_TEXT_WIDTH = 24;
const MAX_NAME_LINE_COUNT = 3;
/** The label of an area that is this many times as tall as it is wide may be rotated. */
const MIN_ROTATION_RATIO = 1.5;

export interface AreaLabelContent extends Size {
  name: string;
  detail: string;
}

interface AreaLabelLayout {
  isRotated: boolean;
  textWidth: number;
  nameFontSize: number;
  nameLineCount: number;
  hasDetail: boolean;
}

/** Fits a name and a detail into `width` × `height` points. Returns undefined if no text fits. */
export function computeAreaLabelLayout(
  { name, detail, width, height }: AreaLabelContent,
  fontScale: number,
): AreaLabelLayout | undefined {
  const { fontSize, smallFontSize, lineHeight } = AREA_LABEL_TYPE;
  const longestWordLength = Math.max(...name.split(/\s/).map((word) => word.length));
  const getWordWidth = (size: number): number =>
    Math.max(MIN_TEXT_WIDTH, longestWordLength * NAME_CHARACTER_WIDTH * size * fontScale);

  const isRotated =
    height > MIN_ROTATION_RATIO * width && getWordWidth(fontSize) > width - 2 * HORIZONTAL_PADDING;
  const textWidth = (isRotated ? height : width) - 2 * HORIZONTAL_PADDING;
  const textHeight = (isRotated ? width : height) - 2 * VERTICAL_PADDING;
  const lineCount = Math.floor(textHeight / (lineHeight * fontScale));
  if (lineCount < 1 || textWidth < MIN_TEXT_WIDTH) return undefined;

  const detailWidth = detail.length * DETAIL_CHARACTER_WIDTH * smallFontSize * fontScale;
  const hasDetail = lineCount > 1 && detailWidth <= textWidth;
  const nameFontSize = getWordWidth(fontSize) <= textWidth ? fontSize : smallFontSize;
  // Wrapping would break a word that exceeds the line at an arbitrary letter, so it is truncated.
  const canWrap = longestWordLength < name.length && getWordWidth(nameFontSize) <= textWidth;
  const freeLineCount = hasDetail ? lineCount - 1 : lineCount;
  const nameLineCount = canWrap ? Math.min(freeLineCount, MAX_NAME_LINE_COUNT) : 1;
  return { isRotated, textWidth, nameFontSize, nameLineCount, hasDetail };
}
