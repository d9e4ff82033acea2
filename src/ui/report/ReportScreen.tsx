import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFileNameSegment } from '@/core/fileNames';
import { PAPER_SIZES } from '@/core/paperSizes';
import { scaleProgress, type ReportProgress } from '@/core/progress';
import type { Unit } from '@/core/records';
import { buildUnitReport } from '@/core/report/unitReport';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { usePhotoStore } from '@/hooks/usePhotoStore';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { reportText } from '@/i18n/report';
import type { PrintJob } from '@/services/device/deviceServices';
import { renderReportHtml } from '@/services/report/reportHtml';
import { REPORT_MARGIN_PT } from '@/services/report/reportStyleSheet';
import { encodeThumbnails, selectThumbnails } from '@/services/report/reportThumbnails';
import {
  AppText,
  Banner,
  EmptyState,
  GroupedRow,
  listContentStyle,
  Screen,
  SegmentedControl,
} from '@/ui/components';
import { PrintBar } from '@/ui/printing/PrintBar';
import { useRegionalPaperName } from '@/ui/printing/useRegionalPaperName';
import { MissingRecordScreen, TagFilter, useTagFilter } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { ReportSummary } from './ReportSummary';
import { TotalsRow } from './TotalsRow';
import { listTotalsRows, type TotalsGrouping } from './totalsRows';

const THUMBNAIL_PROGRESS_SHARE = 0.7;
const GROUPING_OPTIONS = [
  { value: 'location', label: reportText.byLocation },
  { value: 'tag', label: reportText.byTag },
] as const;

export function ReportScreen({ unitId }: { unitId: string }): ReactElement {
  const inventory = useInventory();
  const unit = inventory.getRecordOfType('unit', unitId);
  if (!unit) return <MissingRecordScreen />;

  const { itemCount, containerCount } = inventory.getTotals(unitId);
  if (itemCount + containerCount > 0) return <UnitReportScreen unit={unit} />;
  return (
    <Screen title={reportText.title}>
      <EmptyState icon={FileText} title={reportText.emptyTitle} message={reportText.emptyMessage} />
    </Screen>
  );
}

function UnitReportScreen({ unit }: { unit: Unit }): ReactElement {
  const inventory = useInventory();
  const photoStore = usePhotoStore();
  const { fileStore, imageCompressor } = useServices();
  const { canEdit } = useUnitAccess(unit.id);
  const { formatMoney } = useCurrency();
  const { lengthUnit } = usePreferences();
  const paperSize = PAPER_SIZES[useRegionalPaperName()];
  const [grouping, setGrouping] = useState<TotalsGrouping>('location');

  const items = useMemo(
    () => inventory.listDescendants(unit.id).filter((record) => record.type === 'item'),
    [inventory, unit.id],
  );
  const tagFilter = useTagFilter(items);
  const report = useMemo(
    () => buildUnitReport(inventory, unit, tagFilter.selectedTag),
    [inventory, unit, tagFilter.selectedTag],
  );
  const { thumbnails, missingCount } = useMemo(
    () => selectThumbnails(report, inventory, photoStore),
    [report, inventory, photoStore],
  );
  const rows = useMemo(() => listTotalsRows(report, grouping), [report, grouping]);

  async function createPrintJob(reportProgress: ReportProgress): Promise<PrintJob> {
    const thumbnailUris = await encodeThumbnails(
      thumbnails,
      { photoStore, fileStore, imageCompressor },
      scaleProgress(reportProgress, 0, THUMBNAIL_PROGRESS_SHARE),
    );
    const html = await renderReportHtml(
      report,
      { paperSize, lengthUnit, formatMoney, date: new Date(), thumbnailUris },
      scaleProgress(reportProgress, THUMBNAIL_PROGRESS_SHARE, 1),
    );
    return { html, pageSize: paperSize, marginPt: REPORT_MARGIN_PT };
  }

  const fileNamePrefix = `report-${formatFileNameSegment(unit.name, 'unit')}`;
  return (
    <Screen
      title={reportText.title}
      layout="fixed"
      footer={
        canEdit && (
          <PrintBar
            fileNamePrefix={fileNamePrefix}
            tooLargeMessage={reportText.tooLarge}
            createPrintJob={createPrintJob}
          />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportSummary
              report={report}
              formatMoney={formatMoney}
              note={canEdit ? reportText.contentsHint : reportText.viewOnly}
            />
            {canEdit && missingCount > 0 && (
              <Banner tone="warning" message={reportText.missingPhotos(missingCount)} />
            )}
            <TagFilter {...tagFilter} />
            <SegmentedControl
              label={reportText.grouping}
              options={GROUPING_OPTIONS}
              value={grouping}
              onChange={setGrouping}
            />
          </View>
        }
        ListFooterComponent={
          grouping === 'tag' ? (
            <AppText variant="secondary" style={styles.footer}>
              {rows.length === 0 ? reportText.noTags : reportText.severalTagsHint}
            </AppText>
          ) : null
        }
        renderItem={({ item: row, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <TotalsRow row={row} formatMoney={formatMoney} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
