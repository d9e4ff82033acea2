import type { UnitReport, ValueTotals } from '@/core/report/unitReport';
import { recordText } from '@/i18n/records';
import { reportText } from '@/i18n/report';

export type TotalsGrouping = 'location' | 'tag';

export interface TotalsRowData {
  kind: 'area' | 'container' | 'tag';
  key: string;
  name: string;
  color?: string;
  labelId?: string;
  totals: ValueTotals;
}

/** Flattens a report for a list: each tag, or each area followed by its containers. */
export function listTotalsRows(report: UnitReport, grouping: TotalsGrouping): TotalsRowData[] {
  if (grouping === 'tag') {
    return report.tagTotals.map(({ tag, totals }) => ({
      kind: 'tag',
      key: tag,
      name: tag,
      totals,
    }));
  }
  return report.sections.flatMap(({ area, groups, totals }): TotalsRowData[] => {
    const key = area?.id ?? report.unit.id;
    const name = area?.name ?? recordText.unsorted;
    const containerRows = groups.map((group): TotalsRowData => ({
      kind: 'container',
      key: group.container?.id ?? `${key}-loose`,
      name: group.container?.name ?? reportText.looseItems,
      labelId: group.container?.labelId,
      totals: group.totals,
    }));
    return [{ kind: 'area', key, name, color: area?.color, totals }, ...containerRows];
  });
}
