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

function summarizeEntry({
  kind,
  before,
  after,
  beforePhotoIds,
  afterPhotoIds,
}: HistoryEntry): string {
  if (kind !== 'edit' || !after) return historyText.kinds[kind];
  const fieldNames = listChangedFields(before, after).map(({ field }) => FIELD_NAMES[field]);
  if (!isEqual(beforePhotoIds, afterPhotoIds)) fieldNames.push(historyText.photos);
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
