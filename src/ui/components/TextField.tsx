import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'>;

/** An `Input` bound to a string field of a react-hook-form form. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...inputProps
}: TextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Input
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
