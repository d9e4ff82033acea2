import { useMemo, type ReactElement } from 'react';
import { Controller, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { checkLabelId, checkOptionalName } from '@/core/fieldRules';
import { findContainersByLabelId } from '@/core/labelIds';
import { STACK_POSITIONS, type ContainerFields } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { containerText } from '@/i18n/containers';
import { getLocationName } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import { AppText, Banner, SegmentedControl, TextField } from '@/ui/components';
import { spacing } from '@/ui/theme';

export type ContainerFormValues = Omit<ContainerFields, 'qrEnabled'>;

const STACK_POSITION_OPTIONS = [null, ...STACK_POSITIONS].map((value) => ({
  value,
  label: containerText.stackPositions[value ?? 'none'],
}));

export function trimContainerFormValues(values: ContainerFormValues): ContainerFormValues {
  return { ...values, labelId: values.labelId.trim(), name: values.name.trim() };
}

interface FieldProps {
  control: Control<ContainerFormValues>;
}

interface ContainerIdentityFieldsProps extends FieldProps {
  /** The container being edited, which is no duplicate of itself. */
  containerId?: string;
}

export function ContainerIdentityFields({
  control,
  containerId,
}: ContainerIdentityFieldsProps): ReactElement {
  const inventory = useInventory();
  const labelId = useWatch({ control, name: 'labelId' });
  const duplicate = useMemo(
    () => findContainersByLabelId(inventory, labelId).find(({ id }) => id !== containerId),
    [inventory, labelId, containerId],
  );
  const duplicateLocation = duplicate && inventory.getLocation(duplicate.id);
  // While a new container is being saved, the inventory already holds it.
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <TextField
        control={control}
        name="labelId"
        rules={{ validate: (text) => describeFieldProblem(checkLabelId(text.trim())) }}
        label={containerText.labelId}
        hint={containerText.labelIdHint}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      {duplicate && duplicateLocation && !isSubmitting && (
        <Banner
          tone="warning"
          message={containerText.duplicateLabelId(
            duplicate.labelId,
            getLocationName(duplicateLocation, { includesUnit: true }),
          )}
        />
      )}
      <TextField
        control={control}
        name="name"
        rules={{ validate: (text) => describeFieldProblem(checkOptionalName(text.trim())) }}
        label={containerText.name}
        placeholder={containerText.namePlaceholder}
      />
    </>
  );
}

export function StackPositionField({ control }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{containerText.stackPosition}</AppText>
      <Controller
        control={control}
        name="stackPosition"
        render={({ field }) => (
          <SegmentedControl
            label={containerText.stackPosition}
            options={STACK_POSITION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
