import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CsvColumn } from '@/core/csv/columns';
import { IMPORT_FIELDS, type ImportField } from '@/core/csv/headers';
import { IMPORT_FIELD_TEXT, matchingText } from '@/i18n/import';
import { AppText, Icon, ListRow, RadioRow, Sheet } from '@/ui/components';
import { spacing } from '@/ui/theme';

const SHOWN_SAMPLE_COUNT = 3;

export function getColumnName({ header, index }: CsvColumn): string {
  return header || matchingText.unnamedColumn(index);
}

function getFieldName(field: ImportField | undefined): string {
  return field ? IMPORT_FIELD_TEXT[field].name : matchingText.notImported;
}

interface ColumnRowProps {
  column: CsvColumn;
  appendsUnmatchedColumns: boolean;
  onPress: () => void;
}

export function ColumnRow({
  column,
  appendsUnmatchedColumns,
  onPress,
}: ColumnRowProps): ReactElement {
  const samples = [...new Set(column.samples)].slice(0, SHOWN_SAMPLE_COUNT);
  const isAppended = appendsUnmatchedColumns && !column.field;
  const fieldName = isAppended ? matchingText.addedToNotes : getFieldName(column.field);
  return (
    <ListRow
      title={
        <View style={styles.title}>
          <AppText
            variant="bodyStrong"
            color={column.field ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
          >
            {getColumnName(column)}
          </AppText>
          <View style={styles.field}>
            {column.field && <Icon icon={ArrowRight} size={16} />}
            <AppText variant={column.field ? 'label' : 'secondary'}>{fieldName}</AppText>
          </View>
        </View>
      }
      subtitle={
        <AppText variant="secondary" numberOfLines={1}>
          {samples.join(' · ') || matchingText.emptyColumn}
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
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
