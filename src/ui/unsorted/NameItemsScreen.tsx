import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { checkName } from '@/core/fieldRules';
import type { Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { commonText } from '@/i18n/common';
import { itemText } from '@/i18n/items';
import { photoText } from '@/i18n/photos';
import { getDisplayName } from '@/i18n/records';
import { unsortedText } from '@/i18n/unsorted';
import { describeFieldProblem } from '@/i18n/validation';
import { BottomBar, Button, EmptyState, LiveText, Screen, TextField } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';
import { PhotoPreview } from '@/ui/photos/PhotoPreview';
import { LocationLine, useDeleteRecords, useEditableUnits } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { listUnnamedItems } from './useUnsortedRecords';

/** Steps through the items that had no name when the screen opened. */
export function NameItemsScreen(): ReactElement {
  const inventory = useInventory();
  const units = useEditableUnits();
  const [queue] = useState(() => listUnnamedItems(inventory, units));
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const index = queue.findIndex(
    ({ id }) => inventory.getRecordOfType('item', id)?.name === '' && !skippedIds.includes(id),
  );
  const item = queue[index];

  if (item) {
    return (
      <NameItemForm
        item={item}
        progress={unsortedText.progress(index + 1, queue.length)}
        onSkip={() => setSkippedIds([...skippedIds, item.id])}
      />
    );
  }

  const hasSkipped = skippedIds.length > 0;
  return (
    <Screen header="close" title={unsortedText.toName}>
      <EmptyState
        icon={CircleCheck}
        title={hasSkipped ? unsortedText.skippedTitle : unsortedText.allNamedTitle}
        message={
          hasSkipped ? unsortedText.skippedMessage(skippedIds.length) : unsortedText.allNamedMessage
        }
        action={{ label: commonText.done, onPress: goBack }}
      />
    </Screen>
  );
}

interface NameItemFormProps {
  item: Item;
  progress: string;
  onSkip: () => void;
}

/** Stays mounted from item to item, so that the keyboard stays open. */
function NameItemForm({ item, progress, onSkip }: NameItemFormProps): ReactElement {
  const inventory = useInventory();
  const repositories = useRepositories();
  const deletion = useDeleteRecords();
  // A new `itemId` resets the form.
  const { control, formState, handleSubmit } = useForm({ values: { itemId: item.id, name: '' } });
  useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(({ name }) => repositories.items.updateItem(item, { name: name.trim() })),
  );

  const [photo] = inventory.listChildren(item.id, 'photo');
  const location = inventory.getLocation(item.id);
  return (
    <Screen
      header="close"
      title={unsortedText.toName}
      actions={
        <LiveText variant="secondary" style={styles.progress}>
          {progress}
        </LiveText>
      }
      footer={
        <BottomBar>
          <Button variant="secondary" label={unsortedText.skip} onPress={onSkip} />
          <Button label={unsortedText.saveAndNext} isLoading={save.isRunning} onPress={save.run} />
        </BottomBar>
      }
    >
      <PhotoPreview
        photoId={photo?.id}
        placeholderIcon={ImageOff}
        label={photoText.photoOf(getDisplayName(item))}
        onPress={() => router.navigate(photo ? routes.photo(photo.id) : routes.item(item.id))}
      />
      {location && <LocationLine location={location} showsUnit />}
      <TextField
        control={control}
        name="name"
        rules={{ validate: (name) => describeFieldProblem(checkName(name.trim())) }}
        label={itemText.name}
        placeholder={itemText.namePlaceholder}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={save.run}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={itemText.deleteItem}
        onPress={() => deletion.run([item])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.md } });
