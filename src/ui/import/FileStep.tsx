import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';

import type { OpenedBackup } from '@/core/backup/archive';
import type { FileFormat } from '@/core/fileNames';
import { isPaidPlan } from '@/core/plans';
import { usePlan } from '@/hooks/usePlan';
import { useServices } from '@/hooks/useServices';
import { importText } from '@/i18n/import';
import { describeImportError } from '@/i18n/importErrors';
import { readBackupDocument } from '@/services/backup/backupRestore';
import { readCsvDocument, type CsvDraft } from '@/services/csv/csvImport';
import type { PickedDocument } from '@/services/device/deviceServices';
import { AppText, Banner, Button, RadioRow, RowGroup, Screen } from '@/ui/components';
import { TaskBar } from '@/ui/components/TaskBar';
import { PaidPlanBanner } from '@/ui/export/PaidPlanBanner';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useCancellableTask } from '@/ui/hooks/useCancellableTask';

import { ExampleTable } from './ExampleTable';

interface FileStepProps {
  onCsvRead: (draft: CsvDraft) => void;
  onBackupRead: (backup: OpenedBackup) => void;
}

export function FileStep({ onCsvRead, onBackupRead }: FileStepProps): ReactElement {
  const { documentPicker } = useServices();
  const plan = usePlan();
  const [format, setFormat] = useState<FileFormat>('csv');
  const [errorMessage, setErrorMessage] = useState<string>();
  const needsPaidPlan = format === 'zip' && !isPaidPlan(plan);

  function showFailure(error: unknown): void {
    setErrorMessage(describeImportError(error));
  }

  const reading = useCancellableTask(async (reportProgress, document: PickedDocument) => {
    if (format === 'csv') onCsvRead(await readCsvDocument(document, reportProgress));
    else onBackupRead(await readBackupDocument(document, reportProgress));
  }, showFailure);

  const picking = useAsyncAction(async () => {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    setErrorMessage(undefined);
    reading.run(document);
  }, showFailure);

  const footer = (
    <TaskBar task={reading} progressLabel={importText.reading}>
      <Button
        icon={FolderOpen}
        label={importText.chooseFile}
        isDisabled={needsPaidPlan}
        isLoading={picking.isRunning}
        onPress={picking.run}
      />
    </TaskBar>
  );

  return (
    <Screen title={importText.title} footer={footer}>
      {errorMessage !== undefined && (
        <Banner tone="danger" title={importText.failedTitle} message={errorMessage} />
      )}
      <AppText>{importText.introduction}</AppText>
      <RowGroup role="radiogroup" aria-label={importText.fileType}>
        <RadioRow
          title={importText.csvTitle}
          subtitle={importText.csvDescription}
          isSelected={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
        <RadioRow
          title={importText.backupTitle}
          subtitle={importText.backupDescription}
          isSelected={format === 'zip'}
          onPress={() => setFormat('zip')}
        />
      </RowGroup>
      {format === 'csv' && <ExampleTable />}
      {needsPaidPlan && <PaidPlanBanner />}
    </Screen>
  );
}
