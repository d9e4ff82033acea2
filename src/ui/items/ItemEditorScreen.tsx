import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { checkName, checkOptionalName } from '@/core/fieldRules';
import { LIMITS } from '@/core/limits';
import type { Item } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useRepositories } from '@/hooks/useRepositories';
import { itemText } from '@/i18n/items';
import { describeFieldProblem } from '@/i18n/validation';
import { TextField } from '@/ui/components';
import { FormScreen } from '@/ui/FormScreen';
import { NotesField, RecordEditorGuard, TagField } from '@/ui/records';

import {
  createItemFormValues,
  isValidValue,
  parseItemFormValues,
  validateQuantity,
} from './itemForm';

export function ItemEditorScreen({ itemId }: { itemId: string }): ReactElement {
  return (
    <RecordEditorGuard recordType="item" recordId={itemId}>
      {(original) => <ItemEditor original={original} />}
    </RecordEditorGuard>
  );
}

function ItemEditor({ original }: { original: Item }): ReactElement {
  const repositories = useRepositories();
  const { currencyCode, formatMoney } = useCurrency();
  const form = useForm({ defaultValues: createItemFormValues(original) });
  const { control } = form;
  const checkItemName = original.name === '' ? checkOptionalName : checkName;
  const invalidValueMessage = itemText.invalidValue(formatMoney(LIMITS.valueCents));

  return (
    <FormScreen
      title={itemText.editItem}
      form={form}
      onSave={(values) => repositories.items.updateItem(original, parseItemFormValues(values))}
    >
      <TextField
        control={control}
        name="name"
        rules={{ validate: (name) => describeFieldProblem(checkItemName(name.trim())) }}
        label={itemText.name}
        placeholder={itemText.namePlaceholder}
      />
      <TextField
        control={control}
        name="quantity"
        rules={{ validate: validateQuantity }}
        label={itemText.quantity}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TagField control={control} name="tagInput" />
      <NotesField control={control} name="notes" />
      <TextField
        control={control}
        name="value"
        rules={{ validate: (text) => isValidValue(text) || invalidValueMessage }}
        label={itemText.valuePerPiece}
        hint={itemText.valueHint}
        suffix={currencyCode}
        inputMode="decimal"
      />
    </FormScreen>
  );
}
