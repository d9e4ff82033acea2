import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { PlacedArea } from '@/core/layout/floor';
import { planUnitResize } from '@/core/layout/unitResize';
import type { Unit, UnitFields } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { usePreferences } from '@/hooks/usePreferences';
import { useRepositories } from '@/hooks/useRepositories';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { commonText } from '@/i18n/common';
import { unitEditorText } from '@/i18n/units';
import { BottomBar, Button, Screen } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { routes } from '@/ui/navigation/routes';
import { RecordEditorGuard, useDeleteRecords } from '@/ui/records';

import { ResizePreviewSheet } from './ResizePreviewSheet';
import { UnitFormFields } from './UnitFormFields';
import { toUnitFields, toUnitFormValues } from './unitFormValues';

export function EditUnitScreen({ unitId }: { unitId: string }): ReactElement {
  return (
    <RecordEditorGuard recordType="unit" recordId={unitId}>
      {(original) => <UnitEditor original={original} />}
    </RecordEditorGuard>
  );
}

function UnitEditor({ original }: { original: Unit }): ReactElement {
  const { units } = useRepositories();
  const { lengthUnit } = usePreferences();
  const { isOwner } = useUnitAccess(original.id);
  const areas = useInventory().listChildren(original.id, 'area');
  const form = useForm({ defaultValues: toUnitFormValues(original, lengthUnit) });
  const { closeWithoutAsking } = useDiscardGuard(form.formState.isDirty);

  const [previewedFields, setPreviewedFields] = useState<UnitFields>();
  const resize = useMemo(
    () => previewedFields && planUnitResize(original, previewedFields, areas),
    [original, previewedFields, areas],
  );

  const saveUnit = useAsyncAction(
    async (fields: Partial<UnitFields>, resizedAreas?: readonly PlacedArea[]) => {
      await units.updateUnit(original, fields, resizedAreas);
      await closeWithoutAsking();
    },
  );
  const submitForm = form.handleSubmit((values) => {
    const fields = toUnitFields(values, original, lengthUnit);
    if (planUnitResize(original, fields, areas)) setPreviewedFields(fields);
    else saveUnit.run(fields);
  });
  const deleteRecords = useDeleteRecords({
    onConfirmed: () => closeWithoutAsking(() => router.dismissTo(routes.units())),
  });

  return (
    <Screen
      header="cancel"
      title={unitEditorText.editTitle}
      footer={
        <BottomBar>
          <Button label={commonText.save} isLoading={saveUnit.isRunning} onPress={submitForm} />
        </BottomBar>
      }
    >
      <UnitFormFields form={form} original={original} />
      {isOwner && (
        <Button
          variant="danger"
          icon={Trash}
          label={unitEditorText.delete}
          onPress={() => deleteRecords.run([original])}
        />
      )}
      {resize && (
        <ResizePreviewSheet
          oldFloor={original}
          resize={resize}
          isSaving={saveUnit.isRunning}
          onSave={() => saveUnit.run({ ...previewedFields, ...resize.floor }, resize.areas)}
          onClose={() => setPreviewedFields(undefined)}
        />
      )}
    </Screen>
  );
}
