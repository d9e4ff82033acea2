import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { checkName } from '@/core/fieldRules';
import type { LengthUnit } from '@/core/measurement';
import { DOOR_SIDES, type UnitFields } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { DOOR_SIDE_NAMES, unitEditorText } from '@/i18n/units';
import { describeFieldProblem } from '@/i18n/validation';
import { AppText, Chip, ChipGroup, SegmentedControl, TextField } from '@/ui/components';
import { FieldRow, LengthField } from '@/ui/map/LengthField';
import { spacing } from '@/ui/theme';

import { FloorPreview } from './FloorPreview';
import { GRID_RANGE, SIDE_RANGE, toUnitFields, type UnitFormValues } from './unitFormValues';

const SIZE_SEPARATOR = ' × ';
const COMMON_SIZES: Record<LengthUnit, readonly string[]> = {
  feet: ['5 × 5', '5 × 10', '5 × 15', '10 × 10', '10 × 15', '10 × 20', '10 × 30', '20 × 20'],
  metres: ['1 × 2', '2 × 2', '2 × 3', '3 × 3', '3 × 4', '3 × 5', '3 × 6', '6 × 6'],
};
const DOOR_OPTIONS = DOOR_SIDES.map((value) => ({ value, label: DOOR_SIDE_NAMES[value] }));

interface UnitFormFieldsProps {
  form: UseFormReturn<UnitFormValues>;
  /** The values that the form was opened with. */
  original: UnitFields;
}

export function UnitFormFields({ form, original }: UnitFormFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { lengthUnit } = usePreferences();
  const values = useWatch({ control, compute: (current: UnitFormValues) => current });

  const selectSize = (size: string): void => {
    const [widthText = '', lengthText = ''] = size.split(SIZE_SEPARATOR);
    setValue('widthText', widthText, { shouldDirty: true, shouldValidate: true });
    setValue('lengthText', lengthText, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <View style={styles.form}>
      <TextField
        control={control}
        name="name"
        rules={{ validate: (name) => describeFieldProblem(checkName(name)) }}
        label={unitEditorText.name}
        placeholder={unitEditorText.namePlaceholder}
        returnKeyType="done"
      />
      <View>
        <AppText variant="label">{unitEditorText.commonSizes}</AppText>
        <ChipGroup role="radiogroup" aria-label={unitEditorText.commonSizes}>
          {COMMON_SIZES[lengthUnit].map((size) => (
            <Chip
              key={size}
              label={size}
              isSelected={size === values.widthText + SIZE_SEPARATOR + values.lengthText}
              onPress={() => selectSize(size)}
            />
          ))}
        </ChipGroup>
      </View>
      <FieldRow>
        <LengthField
          control={control}
          name="widthText"
          label={unitEditorText.width}
          range={SIDE_RANGE}
        />
        <LengthField
          control={control}
          name="lengthText"
          label={unitEditorText.length}
          range={SIDE_RANGE}
        />
      </FieldRow>
      <View style={styles.section}>
        <AppText variant="label">{unitEditorText.doorSide}</AppText>
        <Controller
          control={control}
          name="doorSide"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label={unitEditorText.doorSide}
              options={DOOR_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FloorPreview floor={toUnitFields(values, original, lengthUnit)} />
      </View>
      <FieldRow>
        <LengthField
          control={control}
          name="gridText"
          label={unitEditorText.grid}
          hint={unitEditorText.gridHint}
          range={GRID_RANGE}
        />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  section: { gap: spacing.sm },
});
