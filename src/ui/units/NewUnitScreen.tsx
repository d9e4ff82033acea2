import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { usePreferences } from '@/hooks/usePreferences';
import { useRepositories } from '@/hooks/useRepositories';
import { commonText } from '@/i18n/common';
import { unitEditorText } from '@/i18n/units';
import { BottomBar, Button, Screen } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { routes } from '@/ui/navigation/routes';

import { UnitFormFields } from './UnitFormFields';
import { NEW_UNIT_FIELDS, toUnitFields, toUnitFormValues } from './unitFormValues';

export function NewUnitScreen(): ReactElement {
  const { units } = useRepositories();
  const { lengthUnit } = usePreferences();
  const original = NEW_UNIT_FIELDS[lengthUnit];
  const form = useForm({ defaultValues: toUnitFormValues(original, lengthUnit) });
  const { closeWithoutAsking } = useDiscardGuard(form.formState.isDirty);

  const createUnit = useAsyncAction(
    form.handleSubmit(async (values) => {
      const unit = await units.createUnit(toUnitFields(values, original, lengthUnit));
      await closeWithoutAsking(() => router.replace(routes.unit(unit.id)));
    }),
  );

  return (
    <Screen
      header="cancel"
      title={unitEditorText.newTitle}
      footer={
        <BottomBar>
          <Button
            label={commonText.save}
            isLoading={createUnit.isRunning}
            onPress={createUnit.run}
          />
        </BottomBar>
      }
    >
      <UnitFormFields form={form} original={original} />
    </Screen>
  );
}
