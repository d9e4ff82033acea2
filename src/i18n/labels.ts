import type { SheetFormatId } from '@/core/labels/sheetFormats';

import { formatCount, formatNumber } from './counts';

export const SHEET_FORMAT_TEXT: Record<SheetFormatId, { name: string; description: string }> = {
  avery5160: { name: 'Avery 5160', description: 'Letter · 30 labels · 2⅝ × 1 in' },
  avery5163: { name: 'Avery 5163', description: 'Letter · 10 labels · 4 × 2 in' },
  plainLetter: { name: 'Plain Letter paper', description: '10 labels to cut out' },
  averyL7160: { name: 'Avery L7160', description: 'A4 · 21 labels · 63.5 × 38.1 mm' },
  averyL7163: { name: 'Avery L7163', description: 'A4 · 14 labels · 99.1 × 38.1 mm' },
  plainA4: { name: 'Plain A4 paper', description: '10 labels to cut out' },
};

function describeOffset({ x, y }: { x: number; y: number }): string {
  const parts = [
    x !== 0 && `${Math.abs(x)} mm ${x > 0 ? 'right' : 'left'}`,
    y !== 0 && `${Math.abs(y)} mm ${y > 0 ? 'down' : 'up'}`,
  ];
  return parts.filter(Boolean).join(', ') || 'None';
}

export const labelsText = {
  title: 'Print labels',
  documentTitle: 'Stowmap labels',
  summary: (labelCount: number, pageCount: number) =>
    `${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'page')}`,
  pageNumber: (pageNumber: number, pageCount: number) =>
    `Page ${formatNumber(pageNumber)} of ${formatNumber(pageCount)}`,
  previousPage: 'Previous page',
  nextPage: 'Next page',
  sheetFormat: 'Label sheet',
  skippedCount: 'Used labels',
  skippedCountHint: 'Or tap where to start',
  printerOffset: 'Printer offset',
  describeOffset,
  offsetHint:
    'Print a page on plain paper and hold it over a label sheet. If the two don’t line up, shift the print here. A negative number moves it left or up.',
  offsetAxes: { x: 'Shift right', y: 'Shift down' },
  millimetres: (lengthMm: number) => `${lengthMm.toFixed(1)} mm`,
  printHint: 'In the print dialog, choose single-sided and 100% scale.',
  withoutQrCode: (count: number) =>
    `${formatCount(count, 'label prints', 'labels print')} without a code, because QR label is off for ${count === 1 ? 'its container' : 'their containers'}.`,
  tooLarge: 'That is too many labels for one PDF. Print them one area or selection at a time.',
  emptyTitle: 'No containers to label',
  emptyMessage: 'Add your boxes first. Each one gets its own QR label.',
};

export const qrCardText = {
  title: 'QR label',
  hint: 'Scan the box to see what’s inside',
  image: (labelId: string) => `QR code for ${labelId}`,
  print: 'Print',
  share: 'Share',
};
