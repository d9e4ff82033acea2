import { useState, type ReactElement } from 'react';

import type { RecordOfType, RecordType } from '@/core/records';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useUnitAccess } from '@/hooks/useUnitAccess';

import { MissingRecordScreen, ViewOnlyScreen } from './FallbackScreens';

interface RecordEditorGuardProps<Type extends RecordType> {
  recordType: Type;
  recordId: string;
  children: (original: RecordOfType<Type>) => ReactElement;
}

/**
 * Renders an editor for the record as it was when the screen opened. Saving against that original
 * writes only the fields that the user changed, whatever a sync brings in meanwhile.
 */
export function RecordEditorGuard<Type extends RecordType>({
  recordType,
  recordId,
  children,
}: RecordEditorGuardProps<Type>): ReactElement {
  const store = useRecordStore();
  const { access } = useUnitAccess(recordId);
  const [original] = useState(() => store.getInventory().getRecordOfType(recordType, recordId));

  if (!original) return <MissingRecordScreen />;
  return access === 'view' ? <ViewOnlyScreen /> : children(original);
}
