import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { suggestNextLabelId } from '@/core/labelIds';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { containerText } from '@/i18n/containers';
import { ActionRow, RowGroup } from '@/ui/components';
import { FormScreen } from '@/ui/FormScreen';
import { routes } from '@/ui/navigation/routes';
import { LocationField, NotesField, NoUnitScreen, useLocationChoice } from '@/ui/records';

import { createBulkContainersAction } from './bulkContainersAction';
import {
  ContainerIdentityFields,
  StackPositionField,
  trimContainerFormValues,
  type ContainerFormValues,
} from './ContainerFields';

export function NewContainerScreen({ parentId }: { parentId?: string }): ReactElement {
  const inventory = useInventory();
  const repositories = useRepositories();
  const choice = useLocationChoice('container', parentId);
  const [labelId] = useState(() => suggestNextLabelId(inventory));
  const form = useForm<ContainerFormValues>({
    defaultValues: { labelId, name: '', notes: '', stackPosition: null },
  });

  const { destination } = choice;
  if (!destination) return <NoUnitScreen title={containerText.addContainer} />;

  return (
    <FormScreen
      title={containerText.addContainer}
      form={form}
      onSave={async (values) => {
        const [container] = await repositories.containers.createContainers(destination.id, [
          trimContainerFormValues(values),
        ]);
        return container && routes.container(container.id);
      }}
    >
      <ContainerIdentityFields control={form.control} />
      <LocationField choice={choice} />
      <StackPositionField control={form.control} />
      <NotesField control={form.control} name="notes" />
      <RowGroup>
        <ActionRow {...createBulkContainersAction(destination.id, router.replace)} hasChevron />
      </RowGroup>
    </FormScreen>
  );
}
