import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMemo, useState, type ReactElement } from 'react';

import { listContainersWithin } from '@/core/labels/labelSelection';
import { renderLabelSheetHtml } from '@/core/labels/labelSheetHtml';
import {
  DEFAULT_SHEET_FORMAT_IDS,
  getLabelsPerPage,
  SHEET_FORMAT_IDS,
  SHEET_FORMATS,
  type SheetFormatId,
} from '@/core/labels/sheetFormats';
import { paginateLabels } from '@/core/labels/sheetLayout';
import { PAPER_SIZES } from '@/core/paperSizes';
import type { ReportProgress } from '@/core/progress';
import { useInventory } from '@/hooks/useInventory';
import { usePreferences } from '@/hooks/usePreferences';
import { useRepositories } from '@/hooks/useRepositories';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { bulkContainersText } from '@/i18n/bulk';
import { labelsText } from '@/i18n/labels';
import type { PrintJob } from '@/services/device/deviceServices';
import {
  AppText,
  Banner,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  Stepper,
} from '@/ui/components';
import { showError } from '@/ui/feedback';
import { routes } from '@/ui/navigation/routes';
import { PrintBar } from '@/ui/printing/PrintBar';
import { useRegionalPaperName } from '@/ui/printing/useRegionalPaperName';
import { ViewOnlyScreen } from '@/ui/records';

import { PagePager } from './PagePager';
import { PrinterOffsetRow } from './PrinterOffsetRow';
import { SheetFormatRow } from './SheetFormatRow';

/** `recordIds` names units, areas or containers. */
export function LabelsScreen({ recordIds }: { recordIds: readonly string[] }): ReactElement {
  const inventory = useInventory();
  const { access } = useRepositories();
  const { labelSheetFormatId, printerOffsetMm, savePreferences } = usePreferences();
  const defaultFormatId = DEFAULT_SHEET_FORMAT_IDS[useRegionalPaperName()];
  const [skippedCount, setSkippedCount] = useState(0);
  const containers = useMemo(
    () => listContainersWithin(inventory, recordIds),
    [inventory, recordIds],
  );
  if (containers.length === 0) return <NoContainersScreen parentId={recordIds[0] ?? ''} />;
  if (!containers.every(({ id }) => access.canEdit(id))) return <ViewOnlyScreen />;

  const formatId = SHEET_FORMAT_IDS.find((id) => id === labelSheetFormatId) ?? defaultFormatId;
  const format = SHEET_FORMATS[formatId];
  const pages = paginateLabels(containers, { format, skippedCount, offsetMm: printerOffsetMm });
  const qrDisabledCount = containers.filter((container) => !container.qrEnabled).length;

  function changeFormat(selectedId: SheetFormatId): void {
    setSkippedCount(0);
    savePreferences({ labelSheetFormatId: selectedId }).catch(showError);
  }

  async function createPrintJob(reportProgress: ReportProgress): Promise<PrintJob> {
    const content = { title: labelsText.documentTitle, format, pages };
    const html = await renderLabelSheetHtml(content, reportProgress);
    return { html, pageSize: PAPER_SIZES[format.paperName] };
  }

  return (
    <Screen
      title={labelsText.title}
      footer={
        <PrintBar
          fileNamePrefix="labels"
          tooLargeMessage={labelsText.tooLarge}
          createPrintJob={createPrintJob}
        />
      }
    >
      <PagePager
        format={format}
        pages={pages}
        skippedCount={skippedCount}
        onChangeSkippedCount={setSkippedCount}
      />
      {qrDisabledCount > 0 && <Banner message={labelsText.withoutQrCode(qrDisabledCount)} />}
      <SectionHeading title={labelsText.summary(containers.length, pages.length)} />
      <AppText variant="secondary">{labelsText.printHint}</AppText>
      <RowGroup>
        <SheetFormatRow formatId={formatId} onChange={changeFormat} />
        <ListRow
          title={labelsText.skippedCount}
          subtitle={labelsText.skippedCountHint}
          trailing={
            <Stepper
              label={labelsText.skippedCount}
              value={skippedCount}
              min={0}
              max={getLabelsPerPage(format) - 1}
              onChange={setSkippedCount}
            />
          }
        />
        <PrinterOffsetRow />
      </RowGroup>
    </Screen>
  );
}

function NoContainersScreen({ parentId }: { parentId: string }): ReactElement {
  const { canEdit } = useUnitAccess(parentId);
  const addAction = {
    label: bulkContainersText.title,
    onPress: () => router.replace(routes.bulkContainers(parentId)),
  };
  return (
    <Screen title={labelsText.title}>
      <EmptyState
        icon={QrCode}
        title={labelsText.emptyTitle}
        message={labelsText.emptyMessage}
        action={canEdit ? addAction : undefined}
      />
    </Screen>
  );
}
