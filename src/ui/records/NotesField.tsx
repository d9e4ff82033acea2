import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { checkNotes } from '@/core/fieldRules';
import { recordText } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import { TextField } from '@/ui/components';

interface NotesFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function NotesField<Values extends FieldValues>(
  props: NotesFieldProps<Values>,
): ReactElement {
  return (
    <TextField
      {...props}
      rules={{ validate: (notes) => describeFieldProblem(checkNotes(notes)) }}
      label={recordText.notes}
      multiline
    />
  );
}
