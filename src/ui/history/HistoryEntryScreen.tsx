import { useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import { listChangedFields } from '@/core/differences';
import type { InventoryRecord } from '@/core/records';
import { useAccountServices } from '@/hooks/useAccountServices';
import { FIELD_NAMES } from '@/i18n/changes';
import { formatDay } from '@/i18n/dates';
import { historyText } from '@/i18n/history';
import { isApiError } from '@/services/api/apiError';
import type { HistoryDetail, HistoryEntry } from '@/services/api/apiTypes';
import { ComparedText } from '@/ui/changes/ComparedText';
import { FieldValueList } from '@/ui/changes/FieldValueList';
import { QueryFallback } from '@/ui/changes/QueryFallback';
import { RestoreCopyButton } from '@/ui/changes/RestoreCopyButton';
import { useFieldFormatter } from '@/ui/changes/useFieldFormatter';
import {
  AppText,
  BottomBar,
  Card,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/ui/components';

import { HistoryEntryRow, listChangedFieldNames } from './HistoryEntryRow';
import { HistoryGuard } from './HistoryGuard';
import { HistoryPhotos } from './HistoryPhotos';

export function HistoryEntryScreen({ entryId }: { entryId: string }): ReactElement {
  return (
    <HistoryGuard>
      <HistoryEntryContent entryId={entryId} />
    </HistoryGuard>
  );
}

function HistoryEntryContent({ entryId }: { entryId: string }): ReactElement {
  const { api, sync } = useAccountServices();
  const query = useQuery({
    queryKey: ['historyEntry', entryId],
    queryFn: () => api.getHistoryEntry(entryId),
  });

  if (!query.data) {
    const errorMessage = isApiError(query.error, 'not_found') ? historyText.expired : undefined;
    return (
      <Screen title={historyText.entryTitle}>
        <QueryFallback
          query={query}
          errorTitle={historyText.loadFailed}
          errorMessage={errorMessage}
        />
      </Screen>
    );
  }

  const { entry, records } = query.data;
  return (
    <Screen
      title={historyText.entryTitle}
      footer={
        <BottomBar>
          <RestoreCopyButton
            source={entry.before}
            saveCopy={(parentId) => sync.copyRecords(records, parentId)}
          />
        </BottomBar>
      }
    >
      <RowGroup>
        <HistoryEntryRow entry={entry} />
      </RowGroup>
      {entry.after && listChangedFieldNames(entry).length > 0 ? (
        <ChangedValues entry={entry} after={entry.after} />
      ) : (
        <EarlierValues {...query.data} />
      )}
      <AppText variant="secondary">{historyText.keptUntil(formatDay(entry.expiresAt))}</AppText>
    </Screen>
  );
}

function ChangedValues({
  entry,
  after,
}: {
  entry: HistoryEntry;
  after: InventoryRecord;
}): ReactElement {
  const formatField = useFieldFormatter(entry.recordType);
  const { before, beforePhotoIds, afterPhotoIds } = entry;
  const havePhotosChanged = !isEqual(beforePhotoIds, afterPhotoIds);
  return (
    <>
      {listChangedFields(before, after).map(({ field, beforeValue, afterValue }) => {
        const beforeText = formatField(field, beforeValue);
        const afterText = formatField(field, afterValue);
        return (
          <Comparison
            key={field}
            title={FIELD_NAMES[field]}
            before={<ComparedText text={beforeText} otherText={afterText} />}
            after={<ComparedText text={afterText} otherText={beforeText} />}
          />
        );
      })}
      {!havePhotosChanged && beforePhotoIds.length > 0 && (
        <>
          <SectionHeading title={historyText.photos} />
          <HistoryPhotos photoIds={beforePhotoIds} />
        </>
      )}
      {havePhotosChanged && (
        <Comparison
          title={historyText.photos}
          before={<HistoryPhotos photoIds={beforePhotoIds} />}
          after={<HistoryPhotos photoIds={afterPhotoIds} />}
        />
      )}
    </>
  );
}

interface ComparisonProps {
  title: string;
  before: ReactElement;
  after: ReactElement;
}

function Comparison({ title, before, after }: ComparisonProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup role="group" aria-label={title}>
        <ListRow caption={historyText.before} title={before} />
        <ListRow caption={historyText.after} title={after} />
      </RowGroup>
    </>
  );
}

function EarlierValues({ entry, records: [, ...contents] }: HistoryDetail): ReactElement {
  return (
    <>
      <SectionHeading title={historyText.before} />
      <Card>
        <FieldValueList recordType={entry.recordType} values={entry.before} contents={contents} />
        {entry.beforePhotoIds.length > 0 && <HistoryPhotos photoIds={entry.beforePhotoIds} />}
      </Card>
    </>
  );
}
