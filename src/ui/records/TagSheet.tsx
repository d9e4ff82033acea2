import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Item } from '@/core/records';
import { resolveTags, type TagInput } from '@/core/tagInput';
import { useRepositories } from '@/hooks/useRepositories';
import { describeRecords, tagText } from '@/i18n/records';
import { BottomBar, Button, Sheet } from '@/ui/components';
import { showUndoToast } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

import { TagField } from './TagField';

interface TagSheetProps {
  items: readonly Item[];
  onClose: () => void;
  onTagged: () => void;
}

/** Adds tags to several items with one Undo. */
export function TagSheet({ items, onClose, onTagged }: TagSheetProps): ReactElement {
  const repositories = useRepositories();
  const { control, handleSubmit } = useForm<{ tagInput: TagInput }>({
    defaultValues: { tagInput: { tags: [], text: '' } },
  });

  const save = useAsyncAction(
    handleSubmit(async ({ tagInput }) => {
      const itemIds = items.map(({ id }) => id);
      const undo = await repositories.items.addTags(itemIds, resolveTags(tagInput));
      showUndoToast(tagText.tagged(describeRecords(items)), undo);
      onTagged();
    }),
  );

  return (
    <Sheet
      isVisible
      title={tagText.sheetTitle(describeRecords(items))}
      onClose={onClose}
      footer={
        <BottomBar>
          <Button label={tagText.apply} isLoading={save.isRunning} onPress={save.run} />
        </BottomBar>
      }
    >
      <TagField control={control} name="tagInput" isRequired />
    </Sheet>
  );
}
