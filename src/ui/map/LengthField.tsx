import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { parseLength, type LengthRange } from '@/core/measurement';
import { usePreferences } from '@/hooks/usePreferences';
import { describeLengthRange, LENGTH_UNIT_SYMBOLS } from '@/i18n/measurement';
import { TextField } from '@/ui/components';
import { spacing } from '@/ui/theme';

interface LengthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  range: LengthRange;
}

/** A length typed in the user's unit. Belongs in a `FieldRow`. */
export function LengthField<Values extends FieldValues>({
  range,
  ...fieldProps
}: LengthFieldProps<Values>): ReactElement {
  const { lengthUnit } = usePreferences();
  const validate = (text: string): true | string =>
    !Number.isNaN(parseLength(text, lengthUnit, range)) || describeLengthRange(range, lengthUnit);
  return (
    <TextField
      {...fieldProps}
      rules={{ validate }}
      inputMode="decimal"
      selectTextOnFocus
      suffix={LENGTH_UNIT_SYMBOLS[lengthUnit]}
      style={styles.field}
    />
  );
}

export function FieldRow({ children }: ViewProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
