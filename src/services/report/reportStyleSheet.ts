import type { PaperSize } from '@/core/paperSizes';

export const REPORT_MARGIN_PT = 42;

/** Android takes the page margin from the `@page` rule; iOS takes it from the print job. */
export function buildReportStyleSheet({ widthPt, heightPt }: PaperSize): string {
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${REPORT_MARGIN_PT}pt; }
    @page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
    * { margin: 0; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { font: 10pt/1.35 Helvetica, Arial, sans-serif; color: #1c211e; overflow-wrap: anywhere; }
    header, .overview { display: flex; gap: 24pt; align-items: flex-start; }
    header { padding-bottom: 14pt; margin-bottom: 18pt; border-bottom: 2pt solid; }
    .grow { flex: 1; min-width: 0; }
    h1, .total { font-size: 22pt; font-weight: bold; line-height: 1.2; }
    h2 { margin-top: 22pt; font-size: 14pt; break-after: avoid; }
    table { width: 100%; border-collapse: collapse; }
    body > table { margin-top: 8pt; }
    .overview table + table { margin-top: 16pt; }
    table + .detail { margin: 4pt 6pt; }
    thead { break-after: avoid; }
    tr { break-inside: avoid; }
    th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid #d6dcd5; text-align: left; }
    th { background: #f3f5f2; }
    .number { text-align: right; white-space: nowrap; }
    th.number { width: 74pt; }
    th.count { width: 46pt; }
    .subtotal td { border-bottom: 0; font-weight: bold; }
    .subtotal { break-before: avoid; }
    .record { display: flex; gap: 8pt; align-items: center; }
    img { flex: none; width: 54pt; height: 54pt; border-radius: 3pt; object-fit: cover; }
    .detail { color: #59625c; font-size: 9pt; font-weight: normal; white-space: pre-line; }
    figure { text-align: center; }
    .label-id { padding: 1pt 4pt; border-radius: 2pt; background: #ffd23f; }`;
}
