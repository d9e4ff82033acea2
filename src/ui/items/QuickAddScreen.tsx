import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Destination } from '@/core/destinations';
import { checkOptionalName } from '@/core/fieldRules';
import { useRepositories } from '@/hooks/useRepositories';
import { commonText } from '@/i18n/common';
import { itemText } from '@/i18n/items';
import { describeRecords, getDestinationName } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import type { ImportedPhoto } from '@/services/photos/photoStore';
import {
  ActionRow,
  BottomBar,
  Button,
  RowGroup,
  Screen,
  SectionHeading,
  showToast,
  TextField,
} from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { usePhotoPicker } from '@/ui/photos/usePhotoPicker';
import { LocationField, NoUnitScreen, useLocationChoice, type LocationChoice } from '@/ui/records';

import { listBulkEntryActions } from './bulkEntryActions';
import { QuickAddPhoto } from './QuickAddPhoto';

interface QuickAddValues {
  name: string;
  photos: ImportedPhoto[];
}

function validateName(name: string, { photos }: QuickAddValues): string | undefined {
  if (name.trim() === '' && photos.length === 0) return itemText.nameOrPhotoRequired;
  return describeFieldProblem(checkOptionalName(name.trim()));
}

export function QuickAddScreen({ parentId }: { parentId?: string }): ReactElement {
  const choice = useLocationChoice('item', parentId);
  if (!choice.destination) return <NoUnitScreen title={itemText.addItem} />;
  return <QuickAddForm choice={choice} destination={choice.destination} />;
}

interface QuickAddFormProps {
  choice: LocationChoice;
  destination: Destination;
}

function QuickAddForm({ choice, destination }: QuickAddFormProps): ReactElement {
  const repositories = useRepositories();
  const { control, formState, handleSubmit, reset, setValue, setFocus, clearErrors } =
    useForm<QuickAddValues>({ defaultValues: { name: '', photos: [] } });
  const { closeWithoutAsking } = useDiscardGuard(formState.isDirty);
  const [photo] = useWatch({ control, name: 'photos' });

  function setPhotos(photos: ImportedPhoto[]): void {
    setValue('photos', photos, { shouldDirty: true });
    clearErrors('name');
    if (photos.length > 0) setFocus('name');
  }

  const picker = usePhotoPicker({
    unitId: destination.location.unit.id,
    maxPhotoCount: 1,
    onPicked: setPhotos,
  });

  async function createItem({ name, photos }: QuickAddValues): Promise<void> {
    const items = await repositories.items.createItems(destination.id, [
      { name: name.trim(), photos },
    ]);
    showToast({
      message: itemText.added(describeRecords(items), getDestinationName(destination.location)),
    });
  }

  const save = useAsyncAction(async (onSaved: () => void | Promise<void>) => {
    // The return key still submits while the buttons are disabled.
    if (picker.isPicking) return;
    await handleSubmit(async (values) => {
      await createItem(values);
      await onSaved();
    })();
  });
  const saveAndClose = (): void => save.run(closeWithoutAsking);

  return (
    <Screen
      header="cancel"
      title={itemText.addItem}
      footer={
        <BottomBar>
          <Button
            variant="secondary"
            label={itemText.saveAndAddNext}
            isDisabled={picker.isPicking}
            onPress={() => save.run(reset)}
          />
          <Button
            label={commonText.save}
            isDisabled={picker.isPicking}
            isLoading={save.isRunning}
            onPress={saveAndClose}
          />
        </BottomBar>
      }
    >
      <QuickAddPhoto photoId={photo?.id} picker={picker} onRemove={() => setPhotos([])} />
      <TextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={itemText.name}
        placeholder={itemText.namePlaceholder}
        enterKeyHint="done"
        onSubmitEditing={saveAndClose}
      />
      <LocationField choice={choice} />
      <SectionHeading title={itemText.addingMany} />
      <RowGroup>
        {listBulkEntryActions(destination.id, router.replace).map((action) => (
          <ActionRow key={action.label} {...action} hasChevron />
        ))}
      </RowGroup>
    </Screen>
  );
}
