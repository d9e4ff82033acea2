import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Container } from '@/core/records';
import { useRepositories } from '@/hooks/useRepositories';
import { containerText } from '@/i18n/containers';
import { FormScreen } from '@/ui/FormScreen';
import { NotesField, RecordEditorGuard } from '@/ui/records';

import {
  ContainerIdentityFields,
  StackPositionField,
  trimContainerFormValues,
  type ContainerFormValues,
} from './ContainerFields';

export function ContainerEditorScreen({ containerId }: { containerId: string }): ReactElement {
  return (
    <RecordEditorGuard recordType="container" recordId={containerId}>
      {(original) => <ContainerEditor original={original} />}
    </RecordEditorGuard>
  );
}

function ContainerEditor({ original }: { original: Container }): ReactElement {
  const { containers } = useRepositories();
  const { labelId, name, notes, stackPosition } = original;
  const form = useForm<ContainerFormValues>({
    defaultValues: { labelId, name, notes, stackPosition },
  });
  return (
    <FormScreen
      title={containerText.editContainer}
      form={form}
      onSave={(values) => containers.updateContainer(original, trimContainerFormValues(values))}
    >
      <ContainerIdentityFields control={form.control} containerId={original.id} />
      <StackPositionField control={form.control} />
      <NotesField control={form.control} name="notes" />
    </FormScreen>
  );
}
