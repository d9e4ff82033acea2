import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { commonText } from '@/i18n/common';
import { BottomBar, Button, Screen } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { goBack } from '@/ui/navigation/goBack';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Values>;
  /** Receives valid values. May resolve to the screen that replaces the form. */
  onSave: (values: Values) => Promise<Href | void>;
  children: ReactNode;
}

/** A modal form with Cancel and Save. It stays open, with its input, when `onSave` rejects. */
export function FormScreen<Values extends FieldValues>({
  title,
  saveLabel = commonText.save,
  form,
  onSave,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { closeWithoutAsking } = useDiscardGuard(isDirty);
  const save = useAsyncAction(
    form.handleSubmit(async (values) => {
      const nextHref = await onSave(values);
      await closeWithoutAsking(nextHref ? () => router.replace(nextHref) : goBack);
    }),
  );

  return (
    <Screen
      header="cancel"
      title={title}
      footer={
        <BottomBar>
          <Button label={saveLabel} isLoading={save.isRunning} onPress={save.run} />
        </BottomBar>
      }
    >
      {children}
    </Screen>
  );
}
