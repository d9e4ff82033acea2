import dayjs from 'dayjs';

import { html, renderHtmlDocument, type Markup } from '@/core/markup';
import type { LengthUnit } from '@/core/measurement';
import type { MoneyFormatter } from '@/core/money';
import type { PaperSize } from '@/core/paperSizes';
import type { ReportProgress } from '@/core/progress';
import type { Container, Item } from '@/core/records';
import {
  getItemTotalCents,
  type ReportGroup,
  type ReportSection,
  type UnitReport,
  type ValueTotals,
} from '@/core/report/unitReport';
import { formatNumber } from '@/i18n/counts';
import { formatSize } from '@/i18n/measurement';
import { getDisplayName, recordText } from '@/i18n/records';
import { formatValue, reportText } from '@/i18n/report';

import { renderReportMap } from './reportMap';
import { buildReportStyleSheet } from './reportStyleSheet';

const { columns } = reportText;

interface RenderContext {
  paperSize: PaperSize;
  lengthUnit: LengthUnit;
  formatMoney: MoneyFormatter;
  date: Date;
  /** Data URIs by the id of an item or container. */
  thumbnailUris: ReadonlyMap<string, string>;
}

function renderDetail(text: string): Markup | false {
  return text !== '' && html`<p class="detail">${text}</p>`;
}

function renderRecord(record: Item | Container, { thumbnailUris }: RenderContext): Markup {
  const thumbnailUri = thumbnailUris.get(record.id);
  const lines =
    record.type === 'item'
      ? [getDisplayName(record), renderDetail(record.tags.join(', '))]
      : html`<span class="label-id">${record.labelId}</span> ${record.name}`;
  return html`<div class="record">
    <div class="grow">${lines}${renderDetail(record.notes)}</div>
    ${thumbnailUri && html`<img alt="" src="${thumbnailUri}" />`}
  </div>`;
}

function renderItemRow(item: Item, context: RenderContext): Markup {
  return html`<tr>
    <td>${renderRecord(item, context)}</td>
    <td class="number">${formatNumber(item.quantity)}</td>
    <td class="number">${formatValue(item.valueCents, context.formatMoney)}</td>
    <td class="number">${formatValue(getItemTotalCents(item), context.formatMoney)}</td>
  </tr>`;
}

function renderGroup({ container, items, totals }: ReportGroup, context: RenderContext): Markup {
  return html`<table>
    <thead>
      <tr>
        <th>${container ? renderRecord(container, context) : reportText.looseItems}</th>
        <th class="number count">${columns.quantity}</th>
        <th class="number">${columns.each}</th>
        <th class="number">${columns.value}</th>
      </tr>
    </thead>
    ${items.map((item) => renderItemRow(item, context))}
    <tr class="subtotal">
      <td colspan="2">${reportText.itemCount(totals.itemCount)}</td>
      <td colspan="2" class="number">${formatValue(totals.valueCents, context.formatMoney)}</td>
    </tr>
  </table>`;
}

function getSectionName({ area }: ReportSection): string {
  return area?.name ?? recordText.unsorted;
}

function renderTotalsTable(
  heading: string,
  rows: readonly { name: string; totals: ValueTotals }[],
  formatMoney: MoneyFormatter,
): Markup {
  return html`<table>
    <tr>
      <th>${heading}</th>
      <th class="number count">${columns.itemCount}</th>
      <th class="number">${columns.value}</th>
    </tr>
    ${rows.map(
      ({ name, totals }) =>
        html`<tr>
          <td>${name}</td>
          <td class="number">${formatNumber(totals.itemCount)}</td>
          <td class="number">${formatValue(totals.valueCents, formatMoney)}</td>
        </tr>`,
    )}
  </table>`;
}

function renderSummary(
  report: UnitReport,
  { lengthUnit, formatMoney, date }: RenderContext,
): Markup {
  const { unit, tag, areas, sections, tagTotals, totals } = report;
  const areaRows = sections.map((section) => ({ ...section, name: getSectionName(section) }));
  const tagRows = tagTotals.map((tagTotal) => ({ ...tagTotal, name: tagTotal.tag }));
  return html`
    <header>
      <div class="grow">
        <p>${reportText.documentTitle}</p>
        <h1>${unit.name}</h1>
        <p>${formatSize(unit.widthFt, unit.lengthFt, lengthUnit)}</p>
        ${tag !== undefined && html`<p>${reportText.taggedOnly(tag)}</p>`}
        ${renderDetail(reportText.preparedOn(dayjs(date).format('MMMM D, YYYY')))}
      </div>
      <div class="number">
        <p>${reportText.totalValue}</p>
        <p class="total">${formatValue(totals.valueCents, formatMoney)}</p>
        <p>${reportText.itemCount(totals.itemCount)}</p>
        ${totals.unvaluedItemCount > 0 && renderDetail(reportText.unvalued(totals.unvaluedItemCount))}
      </div>
    </header>
    <div class="overview">
      <figure>${renderReportMap(unit, areas)}${renderDetail(reportText.door)}</figure>
      <div class="grow">
        ${renderTotalsTable(columns.area, areaRows, formatMoney)}
        ${tagRows.length > 0 && renderTotalsTable(columns.tag, tagRows, formatMoney)}
        ${tagRows.length > 1 && renderDetail(reportText.severalTagsHint)}
      </div>
    </div>
  `;
}

export async function renderReportHtml(
  report: UnitReport,
  context: RenderContext,
  reportProgress: ReportProgress,
): Promise<string> {
  const body = [renderSummary(report, context)];
  let renderedItemCount = 0;
  for (const section of report.sections) {
    body.push(html`<h2>${getSectionName(section)}</h2>`);
    for (const group of section.groups) {
      body.push(renderGroup(group, context));
      renderedItemCount += group.items.length;
      await reportProgress(renderedItemCount / Math.max(1, report.totals.itemCount));
    }
  }
  return renderHtmlDocument(
    reportText.documentTitle,
    buildReportStyleSheet(context.paperSize),
    body,
  );
}
