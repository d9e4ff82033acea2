import type { Area, Container } from '@/core/records';
import type { UnitReport, ValueTotals } from '@/core/report/unitReport';

export type TotalsGrouping = 'location' | 'tag';

type TotalsSubject =
  | { kind: 'area'; area: Area | undefined }
  | { kind: 'container'; container: Container | undefined }
  | { kind: 'tag'; tag: string };

export type TotalsRowData = TotalsSubject & { key: string; totals: ValueTotals };

/** Flattens a report for a list: each tag, or each area followed by its containers. */
export function listTotalsRows(report: UnitReport, grouping: TotalsGrouping): TotalsRowData[] {
  if (grouping === 'tag') {
    return report.tagTotals.map(({ tag, totals }) => ({ kind: 'tag', key: tag, tag, totals }));
  }
  return report.sections.flatMap(({ area, groups, totals }): TotalsRowData[] => {
    const key = area?.id ?? report.unit.id;
    const containerRows = groups.map((group): TotalsRowData => ({
      kind: 'container',
      key: group.container?.id ?? `${key}-loose`,
      container: group.container,
      totals: group.totals,
    }));
    return [{ kind: 'area', key, area, totals }, ...containerRows];
  });
}
