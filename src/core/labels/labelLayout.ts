import { POINTS_PER_MM } from '../paperSizes';
import type { Container } from '../records';
import { buildLabelUrl } from './labelLink';
import type { SheetFormat } from './sheetFormats';
import { fitText, getTextHeight, positionLines, type TextLine } from './textFitting';

export interface LabelTextLine extends TextLine {
  x: number;
  fontWeight: 'bold' | 'normal';
}

/** Lengths are in points from the label's top left corner. */
export interface LabelLayout {
  /** Absent when the container's QR label is turned off. */
  qrCode?: { url: string; x: number; y: number; size: number };
  lines: LabelTextLine[];
}

/** Sheets of one format differ by up to 1.4 mm between makers. */
const MIN_PADDING = 2 * POINTS_PER_MM;
const PADDING_PER_HEIGHT = 0.09;
const MAX_QR_SIZE_PER_WIDTH = 0.38;
/** Four modules of a 33-module code. */
const QUIET_ZONE_PER_QR_SIZE = 4 / 33;

/** Puts the QR code on the left, and the Label ID above the container's name on the right. */
export function layOutLabel(
  container: Container,
  { width, height }: SheetFormat['labelSize'],
): LabelLayout {
  const padding = Math.max(MIN_PADDING, height * PADDING_PER_HEIGHT);
  const contentHeight = height - 2 * padding;
  const qrSize = Math.min(contentHeight, width * MAX_QR_SIZE_PER_WIDTH);
  const qrCode = container.qrEnabled
    ? { url: buildLabelUrl(container.qrToken), x: padding, y: (height - qrSize) / 2, size: qrSize }
    : undefined;

  const textX = qrCode ? padding + qrSize * (1 + QUIET_ZONE_PER_QR_SIZE) : padding;
  const textWidth = width - textX - padding;
  const labelId = fitText(container.labelId, {
    width: textWidth,
    height: container.name.trim() === '' ? contentHeight : contentHeight * 0.55,
    maxFontSize: contentHeight * 0.45,
    wordBreakFontSize: textWidth * 0.1,
  });
  const name = fitText(container.name, {
    width: textWidth,
    height: contentHeight - getTextHeight(labelId),
    maxFontSize: Math.min(labelId.fontSize, textWidth * 0.1),
    wordBreakFontSize: textWidth * 0.07,
  });

  const topY = (height - getTextHeight(labelId) - getTextHeight(name)) / 2;
  const lines: LabelTextLine[] = [
    ...positionLines(labelId, topY).map((line) => ({
      ...line,
      x: textX,
      fontWeight: 'bold' as const,
    })),
    ...positionLines(name, topY + getTextHeight(labelId)).map((line) => ({
      ...line,
      x: textX,
      fontWeight: 'normal' as const,
    })),
  ];
  return { qrCode, lines };
}
