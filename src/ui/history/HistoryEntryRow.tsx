import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import { listChangedFields } from '@/core/differences';
import { useSession } from '@/hooks/useSession';
import { FIELD_NAMES } from '@/i18n/changes';
import { formatDateTime } from '@/i18n/dates';
import { historyText } from '@/i18n/history';
import type { HistoryEntry } from '@/services/api/apiTypes';
import { RecordSummaryRow } from '@/ui/changes/RecordSummaryRow';
import { AppText } from '@/ui/components';

/** Empty for a delete, a plain undelete, and edits that cancel out within their hour. */
export function listChangedFieldNames(entry: HistoryEntry): string[] {
  const { before, after, beforePhotoIds, afterPhotoIds } = entry;
  if (!after) return [];
  const fieldNames = listChangedFields(before, after).map(({ field }) => FIELD_NAMES[field]);
  return isEqual(beforePhotoIds, afterPhotoIds) ? fieldNames : [...fieldNames, historyText.photos];
}

function summarizeEntry(entry: HistoryEntry): string {
  if (entry.kind !== 'edit') return historyText.kinds[entry.kind];
  if (entry.before.deleted) return historyText.undeleted;
  const fieldNames = listChangedFieldNames(entry);
  return fieldNames.length > 0 ? historyText.changedFields(fieldNames) : historyText.kinds.edit;
}

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  onPress?: () => void;
}

export function HistoryEntryRow({ entry, onPress }: HistoryEntryRowProps): ReactElement {
  const isOwnChange = entry.changedByEmail === useSession().account?.email;
  const author = historyText.author(isOwnChange ? historyText.you : entry.changedByEmail);
  return (
    <RecordSummaryRow
      record={entry.after ?? entry.before}
      photoId={entry.afterPhotoIds[0] ?? entry.beforePhotoIds[0]}
      subtitle={
        <>
          <AppText variant="secondary" color={entry.kind === 'delete' ? 'danger' : 'textPrimary'}>
            {summarizeEntry(entry)}
          </AppText>
          <AppText variant="caption">{`${formatDateTime(entry.changedAt)} · ${author}`}</AppText>
        </>
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
