import { useState, type ReactElement } from 'react';

import type { ImportPreview } from '@/core/csv/preview';
import { checkName } from '@/core/fieldRules';
import type { InventoryRecord } from '@/core/records';
import { useRepositories } from '@/hooks/useRepositories';
import { reviewText } from '@/i18n/import';
import { saveImport } from '@/services/csv/csvImport';
import { Button, Screen } from '@/ui/components';
import { TaskBar } from '@/ui/components/TaskBar';

import { DestinationSheet } from './DestinationSheet';
import { ReviewList } from './ReviewList';
import { useImportReview, type FileUnit } from './useImportReview';
import { useSaveTask } from './useSaveTask';

interface ReviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onSaved: (records: InventoryRecord[]) => void;
  onBack: () => void;
}

function suggestUnitName(fileName: string): string {
  const baseName = fileName.replace(/\.\w+$/, '').trim();
  return checkName(baseName) ? reviewText.defaultUnitName : baseName;
}

export function ReviewStep({ fileName, preview, onSaved, onBack }: ReviewStepProps): ReactElement {
  const repositories = useRepositories();
  const fallbackName = suggestUnitName(fileName);
  const review = useImportReview(preview.rows, fallbackName);
  const [editedUnit, setEditedUnit] = useState<FileUnit>();
  const task = useSaveTask(
    (reportProgress) => saveImport(repositories, review.plans, reportProgress),
    onSaved,
  );

  const footer = (
    <TaskBar task={task} progressLabel={reviewText.saving}>
      {preview.rows.length === 0 ? (
        <Button label={reviewText.checkColumns} onPress={onBack} />
      ) : (
        <Button
          label={reviewText.save(review.itemCount)}
          isDisabled={review.itemCount === 0 || review.limitProblem !== undefined}
          onPress={task.run}
        />
      )}
    </TaskBar>
  );

  return (
    <Screen title={reviewText.title} layout="fixed" onBack={onBack} footer={footer}>
      <ReviewList
        review={review}
        isDisabled={task.isRunning}
        rejectedRows={preview.rejectedRows}
        onEditDestination={setEditedUnit}
      />
      {editedUnit && (
        <DestinationSheet
          newUnitName={editedUnit.name || fallbackName}
          plans={review.plans}
          selected={editedUnit.destination}
          onSelect={(destination) => review.updateUnit({ ...editedUnit, destination })}
          onClose={() => setEditedUnit(undefined)}
        />
      )}
    </Screen>
  );
}
