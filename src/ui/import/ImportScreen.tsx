import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import type { OpenedBackup } from '@/core/backup/archive';
import type { ImportPreview } from '@/core/csv/preview';
import type { FileFormat } from '@/core/fileNames';
import type { InventoryRecord } from '@/core/records';
import type { CsvDraft } from '@/services/csv/csvImport';

import { FileStep } from './FileStep';
import { MatchingStep } from './MatchingStep';
import { RestoreStep } from './RestoreStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

type Step =
  | { name: 'file' }
  | { name: 'matching'; draft: CsvDraft }
  | { name: 'review'; draft: CsvDraft; preview: ImportPreview }
  | { name: 'restore'; backup: OpenedBackup }
  | { name: 'result'; format: FileFormat; records: InventoryRecord[] };

export function ImportScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'file' });

  function showPreviousStep(): void {
    setStep(step.name === 'review' ? { name: 'matching', draft: step.draft } : { name: 'file' });
  }

  // Android's Back button and the iOS back gesture go back one step.
  usePreventRemove(step.name !== 'file' && step.name !== 'result', showPreviousStep);

  switch (step.name) {
    case 'file':
      return (
        <FileStep
          onCsvRead={(draft) => setStep({ name: 'matching', draft })}
          onBackupRead={(backup) => setStep({ name: 'restore', backup })}
        />
      );
    case 'matching':
      return (
        <MatchingStep
          draft={step.draft}
          onChange={(draft) => setStep({ name: 'matching', draft })}
          onPreview={(preview) => setStep({ name: 'review', draft: step.draft, preview })}
          onBack={showPreviousStep}
        />
      );
    case 'review':
      return (
        <ReviewStep
          fileName={step.draft.fileName}
          preview={step.preview}
          onSaved={(records) => setStep({ name: 'result', format: 'csv', records })}
          onBack={showPreviousStep}
        />
      );
    case 'restore':
      return (
        <RestoreStep
          backup={step.backup}
          onSaved={(records) => setStep({ name: 'result', format: 'zip', records })}
          onBack={showPreviousStep}
        />
      );
    case 'result':
      return <ResultStep format={step.format} records={step.records} />;
  }
}
