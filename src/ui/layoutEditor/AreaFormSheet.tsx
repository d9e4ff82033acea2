import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { checkName } from '@/core/fieldRules';
import type { Floor } from '@/core/layout/floor';
import type { DraftArea } from '@/core/layout/layoutDraft';
import { resolveTypedBounds } from '@/core/layout/typedBounds';
import { findLayoutProblems } from '@/core/layoutRules';
import { formatLengthInput } from '@/core/measurement';
import { parseDecimal } from '@/core/numberInput';
import type { Bounds } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { describeLayoutProblem, layoutEditorText, mapText } from '@/i18n/map';
import { describeFieldProblem } from '@/i18n/validation';
import { Banner, BottomBar, Button, Sheet, TextField } from '@/ui/components';
import { useDiscardConfirmation } from '@/ui/hooks/useDiscardGuard';
import { FieldRow, LengthField } from '@/ui/map/LengthField';
import { spacing } from '@/ui/theme';

import { ColorPicker } from './ColorPicker';

interface AreaFormSheetProps {
  floor: Floor;
  area: DraftArea;
  /** The areas of the draft. `area` is new if it is not among them. */
  areas: readonly DraftArea[];
  /** Called only with a valid area. */
  onSubmit: (area: DraftArea) => void;
  onDelete: () => void;
  onClose: () => void;
}

function mapBounds<From, To>(
  { x, y, w, h }: Record<keyof Bounds, From>,
  convert: (value: From) => To,
): Record<keyof Bounds, To> {
  return { x: convert(x), y: convert(y), w: convert(w), h: convert(h) };
}

/** Names an area, and places it without dragging. */
export function AreaFormSheet({
  floor,
  area,
  areas,
  onSubmit,
  onDelete,
  onClose,
}: AreaFormSheetProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const confirmDiscard = useDiscardConfirmation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      name: area.name,
      color: area.color,
      ...mapBounds(area.bounds, (lengthFt) => formatLengthInput(lengthFt, lengthUnit)),
    },
  });
  const { errors, isDirty } = formState;
  const otherAreas = areas.filter(({ id }) => id !== area.id);
  const isNew = otherAreas.length === areas.length;

  const submitForm = handleSubmit(({ name, color, ...boundsText }) => {
    const bounds = resolveTypedBounds(mapBounds(boundsText, parseDecimal), {
      floor,
      original: area.bounds,
      occupied: otherAreas.map((other) => other.bounds),
      lengthUnit,
    });
    const editedArea = {
      id: area.id,
      name: name === area.name ? name : name.trim(),
      color,
      bounds,
    };
    const layout = [editedArea, ...otherAreas];
    const problem = findLayoutProblems(floor, layout).find(({ areaId }) => areaId === area.id);
    if (problem) setError('root', { message: describeLayoutProblem(problem, layout, lengthUnit) });
    else onSubmit(editedArea);
  });

  async function closeForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const xAxis = { control, range: { minFt: 0, maxFt: floor.widthFt } };
  const yAxis = { control, range: { minFt: 0, maxFt: floor.lengthFt } };
  return (
    <Sheet
      isVisible
      title={isNew ? layoutEditorText.newArea : mapText.editArea}
      onClose={closeForm}
      footer={
        <BottomBar>
          <View style={styles.footer}>
            {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
            <Button
              label={isNew ? layoutEditorText.add : layoutEditorText.apply}
              onPress={submitForm}
            />
          </View>
        </BottomBar>
      }
    >
      <TextField
        control={control}
        name="name"
        rules={{ validate: (name) => describeFieldProblem(checkName(name)) }}
        label={layoutEditorText.name}
        placeholder={layoutEditorText.namePlaceholder}
        autoFocus={isNew}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="color"
        render={({ field: { value, onChange } }) => (
          <ColorPicker value={value} onChange={onChange} />
        )}
      />
      <FieldRow>
        <LengthField {...xAxis} name="w" label={layoutEditorText.width} />
        <LengthField {...yAxis} name="h" label={layoutEditorText.length} />
      </FieldRow>
      <FieldRow>
        <LengthField {...xAxis} name="x" label={layoutEditorText.fromLeft} />
        <LengthField {...yAxis} name="y" label={layoutEditorText.fromTop} />
      </FieldRow>
      {!isNew && (
        <Button variant="danger" icon={Trash} label={mapText.deleteArea} onPress={onDelete} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
