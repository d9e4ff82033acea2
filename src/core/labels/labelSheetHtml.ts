import QRCode from 'qrcode';

import { html, renderHtmlDocument, type Markup } from '../markup';
import { PAPER_SIZES, type PaperSize } from '../paperSizes';
import type { ReportProgress } from '../progress';
import { layOutLabel, type LabelLayout, type LabelTextLine } from './labelLayout';
import type { SheetFormat } from './sheetFormats';
import type { PositionedLabel } from './sheetLayout';

/** A drawing as tall as the paper can round up and spill onto a blank page. */
const PAGE_HEIGHT_REDUCTION_PT = 4;

/**
 * iOS prints one CSS pixel as 0.8 pt instead of 0.75 pt, but shrinks a document to the paper's
 * width. A body exactly as wide as the paper therefore prints to scale on both platforms.
 */
function buildStyleSheet({ widthPt, heightPt }: PaperSize): string {
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    body { width: ${widthPt}pt; margin: 0; font-family: Helvetica, Arial, sans-serif; }
    .page { display: block; }
    .page + .page { break-before: page; }
    .cut-line { fill: none; stroke: #999; stroke-width: 0.5; stroke-dasharray: 3; }`;
}

async function renderQrCode({ qrCode }: LabelLayout): Promise<Markup | undefined> {
  if (!qrCode) return undefined;
  const { url, x, y, size } = qrCode;
  const source = await QRCode.toString(url, { type: 'svg', margin: 0 });
  return html`<svg x="${x}" y="${y}" width="${size}" height="${size}">${{ source }}</svg>`;
}

function renderTextLine({ text, x, baselineY, fontSize, fontWeight }: LabelTextLine): Markup {
  const font = html`font-size="${fontSize}" font-weight="${fontWeight}"`;
  return html`<text x="${x}" y="${baselineY}" ${font}>${text}</text>`;
}

async function renderLabel(label: PositionedLabel, format: SheetFormat): Promise<Markup> {
  const { width, height } = format.labelSize;
  const layout = layOutLabel(label.container, format.labelSize);
  const parts = [
    format.hasCutLines && html`<rect class="cut-line" width="${width}" height="${height}" />`,
    await renderQrCode(layout),
    layout.lines.map(renderTextLine),
  ];
  return html`<g class="label" transform="translate(${label.x} ${label.y})">${parts}</g>`;
}

interface LabelSheetContent {
  title: string;
  format: SheetFormat;
  pages: readonly (readonly PositionedLabel[])[];
}

/** Draws each page as one SVG in points, so that no position depends on the preceding pages. */
export async function renderLabelSheetHtml(
  { title, format, pages }: LabelSheetContent,
  reportProgress: ReportProgress,
): Promise<string> {
  const paperSize = PAPER_SIZES[format.paperName];
  const width = paperSize.widthPt;
  const height = paperSize.heightPt - PAGE_HEIGHT_REDUCTION_PT;
  const pageSize = html`width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}"`;

  const renderedPages: Markup[] = [];
  for (const labels of pages) {
    const renderedLabels: Markup[] = [];
    for (const label of labels) {
      renderedLabels.push(await renderLabel(label, format));
      await reportProgress(
        (renderedPages.length + renderedLabels.length / labels.length) / pages.length,
      );
    }
    renderedPages.push(html`<svg class="page" ${pageSize}>${renderedLabels}</svg>`);
  }
  return renderHtmlDocument(title, buildStyleSheet(paperSize), renderedPages);
}
