import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CsvColumn } from '@/core/csv/columns';
import { IMPORT_FIELDS, type ImportField } from '@/core/csv/headers';
import { IMPORT_FIELD_TEXT, matchingText } from '@/i18n/import';
import { AppText, ListRow, RadioRow, Sheet } from '@/ui/components';

const SHOWN_SAMPLE_COUNT = 3;

export function getColumnName({ header, index }: CsvColumn): string {
  return header || matchingText.unnamedColumn(index);
}

function getFieldName(field: ImportField | undefined): string {
  return field ? IMPORT_FIELD_TEXT[field].name : matchingText.notImported;
}

interface ColumnRowProps {
  column: CsvColumn;
  onPress: () => void;
}

export function ColumnRow({ column, onPress }: ColumnRowProps): ReactElement {
  const samples = [...new Set(column.samples)].slice(0, SHOWN_SAMPLE_COUNT);
  return (
    <ListRow
      title={
        <AppText
          variant="bodyStrong"
          color={column.field ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {getColumnName(column)}
        </AppText>
      }
      subtitle={
        <AppText variant="secondary" numberOfLines={1}>
          {samples.join(' · ') || matchingText.emptyColumn}
        </AppText>
      }
      trailing={
        <AppText variant={column.field ? 'label' : 'secondary'} style={styles.field}>
          {getFieldName(column.field)}
        </AppText>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

interface FieldSheetProps {
  column: CsvColumn;
  onSelect: (field: ImportField | undefined) => void;
  onClose: () => void;
}

export function FieldSheet({ column, onSelect, onClose }: FieldSheetProps): ReactElement {
  const title = matchingText.chooseField(getColumnName(column));
  return (
    <Sheet isVisible layout="rows" title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {[...IMPORT_FIELDS, undefined].map((field) => (
          <RadioRow
            key={getFieldName(field)}
            title={getFieldName(field)}
            subtitle={field && IMPORT_FIELD_TEXT[field].hint}
            isSelected={field === column.field}
            onPress={() => {
              onSelect(field);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '40%', textAlign: 'right' },
});
