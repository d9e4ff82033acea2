import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { usePreferences } from '@/hooks/usePreferences';
import { useRepositories } from '@/hooks/useRepositories';
import { unitEditorText } from '@/i18n/units';
import { FormScreen } from '@/ui/FormScreen';
import { routes } from '@/ui/navigation/routes';

import { UnitFormFields } from './UnitFormFields';
import {
  NEW_UNIT_FIELDS,
  toUnitFields,
  toUnitFormValues,
  type UnitFormValues,
} from './unitFormValues';

export function NewUnitScreen(): ReactElement {
  const { units } = useRepositories();
  const { lengthUnit } = usePreferences();
  const original = NEW_UNIT_FIELDS[lengthUnit];
  const form = useForm({ defaultValues: toUnitFormValues(original, lengthUnit) });

  async function createUnit(values: UnitFormValues): Promise<Href> {
    const unit = await units.createUnit(toUnitFields(values, original, lengthUnit));
    return routes.unit(unit.id);
  }

  return (
    <FormScreen title={unitEditorText.newTitle} form={form} onSave={createUnit}>
      <UnitFormFields form={form} original={original} />
    </FormScreen>
  );
}
