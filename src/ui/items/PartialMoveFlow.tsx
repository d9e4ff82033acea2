import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { checkInteger } from '@/core/fieldRules';
import { parseCount } from '@/core/numberInput';
import type { Item } from '@/core/records';
import { itemText } from '@/i18n/items';
import { describeFieldProblem } from '@/i18n/validation';
import { BottomBar, Button, Sheet, TextField } from '@/ui/components';
import { MovePicker } from '@/ui/records';

interface PartialMoveFlowProps {
  item: Item;
  onClose: () => void;
}

/** Asks how many pieces of `item` to move, then where to. */
export function PartialMoveFlow({ item, onClose }: PartialMoveFlowProps): ReactElement {
  const [quantity, setQuantity] = useState<number>();
  const { control, handleSubmit } = useForm({ defaultValues: { quantity: '1' } });
  const submitQuantity = handleSubmit((values) => setQuantity(parseCount(values.quantity)));

  function validateQuantity(text: string): string | undefined {
    return describeFieldProblem(checkInteger(parseCount(text), 1, item.quantity));
  }

  if (quantity !== undefined) {
    return (
      <MovePicker
        isVisible
        records={[item]}
        partialQuantity={quantity < item.quantity ? quantity : undefined}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={itemText.moveSomeTitle}
      onClose={onClose}
      footer={
        <BottomBar>
          <Button label={itemText.chooseLocation} onPress={submitQuantity} />
        </BottomBar>
      }
    >
      <TextField
        control={control}
        name="quantity"
        rules={{ validate: validateQuantity }}
        label={itemText.quantityToMove}
        suffix={itemText.outOf(item.quantity)}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitQuantity}
      />
    </Sheet>
  );
}
