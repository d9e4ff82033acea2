import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITABLE_FIELDS, type EditableValues } from '@/core/differences';
import type { InventoryRecord, RecordType } from '@/core/records';
import { countRecords } from '@/core/totals';
import { describeContentsWithPhotos, FIELD_NAMES, fieldValueText } from '@/i18n/changes';
import { AppText } from '@/ui/components';
import { spacing } from '@/ui/theme';

import { useFieldFormatter } from './useFieldFormatter';

interface FieldValueListProps {
  recordType: RecordType;
  values: EditableValues;
  contents?: readonly InventoryRecord[];
  /** An empty value matters in an edit, where it means that the field was cleared. */
  showsEmptyValues?: boolean;
}

export function FieldValueList({
  recordType,
  values,
  contents = [],
  showsEmptyValues,
}: FieldValueListProps): ReactElement {
  const formatField = useFieldFormatter(recordType);
  const rows = EDITABLE_FIELDS.filter((field) => field in values)
    .map((field) => ({ name: FIELD_NAMES[field], text: formatField(field, values[field]) }))
    .filter(({ text }) => showsEmptyValues || text !== fieldValueText.empty);
  const contentsText = describeContentsWithPhotos(countRecords(contents));
  if (contentsText) rows.push({ name: fieldValueText.contents, text: contentsText });

  return (
    <View style={styles.list}>
      {rows.map(({ name, text }) => (
        <View key={name} style={styles.row}>
          <AppText variant="secondary">{name}</AppText>
          <AppText selectable style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  // A value that does not fit beside its name moves below it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { maxWidth: '100%' },
});
