import { useState, type ReactElement } from 'react';

import {
  assignField,
  guessMatching,
  type ColumnMatching,
  type CsvColumn,
} from '@/core/csv/columns';
import { buildImportPreview, type ImportPreview } from '@/core/csv/preview';
import { overrideHeader } from '@/core/csv/table';
import { formatNames, matchingText } from '@/i18n/import';
import type { CsvDraft } from '@/services/csv/csvImport';
import { AppText, Banner, Button, RowGroup, Screen, SwitchRow } from '@/ui/components';
import { TaskBar } from '@/ui/components/TaskBar';
import { showError } from '@/ui/feedback';
import { useCancellableTask } from '@/ui/hooks/useCancellableTask';

import { ColumnRow, FieldSheet, getColumnName } from './ColumnRow';

interface MatchingStepProps {
  draft: CsvDraft;
  onChange: (draft: CsvDraft) => void;
  onPreview: (preview: ImportPreview) => void;
  onBack: () => void;
}

export function MatchingStep({
  draft,
  onChange,
  onPreview,
  onBack,
}: MatchingStepProps): ReactElement {
  const { fileName, table, matching } = draft;
  const [editedColumn, setEditedColumn] = useState<CsvColumn>();
  const hasNameColumn = matching.columns.some((column) => column.field === 'name');
  const unmatchedColumns = matching.columns.filter((column) => column.field === undefined);

  const task = useCancellableTask(async (reportProgress) => {
    onPreview(await buildImportPreview(table, matching, reportProgress));
  }, showError);

  function updateMatching(changes: Partial<ColumnMatching>): void {
    onChange({ ...draft, matching: { ...matching, ...changes } });
  }

  function setHasHeader(hasHeader: boolean): void {
    const newTable = overrideHeader(table, hasHeader);
    onChange({ ...draft, table: newTable, matching: guessMatching(newTable) });
  }

  const footer = (
    <TaskBar task={task} progressLabel={matchingText.checking}>
      <Button label={matchingText.preview} isDisabled={!hasNameColumn} onPress={task.run} />
    </TaskBar>
  );

  return (
    <Screen title={matchingText.title} onBack={onBack} footer={footer}>
      <AppText variant="secondary">
        {matchingText.describeFile(fileName, table.rows.length)}
      </AppText>
      {!hasNameColumn && <Banner tone="warning" message={matchingText.nameRequired} />}

      <RowGroup>
        <SwitchRow
          title={matchingText.hasHeader}
          subtitle={
            table.header &&
            matchingText.describeHeader(table.header.lineNumber, table.titleRows.length)
          }
          isChecked={table.header !== undefined}
          onChange={setHasHeader}
        />
      </RowGroup>

      <RowGroup>
        {matching.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            appendsUnmatchedColumns={matching.appendsUnmatchedColumns}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowGroup>

      {unmatchedColumns.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={matchingText.appendUnmatched}
            subtitle={formatNames(unmatchedColumns.map(getColumnName))}
            isChecked={matching.appendsUnmatchedColumns}
            onChange={(appendsUnmatchedColumns) => updateMatching({ appendsUnmatchedColumns })}
          />
        </RowGroup>
      )}

      {editedColumn && (
        <FieldSheet
          column={editedColumn}
          onSelect={(field) =>
            updateMatching({ columns: assignField(matching.columns, editedColumn.index, field) })
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Screen>
  );
}
