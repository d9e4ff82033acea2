import { useRef } from 'react';

import type { ReportProgress } from '@/core/progress';
import type { InventoryRecord } from '@/core/records';
import { importText } from '@/i18n/import';
import { describeImportError } from '@/i18n/importErrors';
import { showError } from '@/ui/feedback';
import type { AsyncAction } from '@/ui/hooks/useAsyncAction';
import { useCancellableTask, type TaskStatus } from '@/ui/hooks/useCancellableTask';

/** Runs `save` until it has succeeded once. A tap can still arrive before the result renders. */
export function useSaveTask(
  save: (reportProgress: ReportProgress) => Promise<InventoryRecord[]>,
  onSaved: (records: InventoryRecord[]) => void,
): AsyncAction<[]> & TaskStatus {
  const savedRecordsRef = useRef<InventoryRecord[]>(undefined);
  return useCancellableTask(
    async (reportProgress) => {
      savedRecordsRef.current ??= await save(reportProgress);
      onSaved(savedRecordsRef.current);
    },
    (error) => showError(error, `${importText.failedTitle}. ${describeImportError(error)}`),
  );
}
