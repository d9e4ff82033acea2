import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { checkName, checkQuantity } from '@/core/fieldRules';
import { parseItemList, type ItemListLine } from '@/core/itemList';
import { useRepositories } from '@/hooks/useRepositories';
import { listEntryText } from '@/i18n/bulk';
import { getDestinationName, recordText } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import { AppText, ListRow, RowGroup, SectionHeading, showToast, TextField } from '@/ui/components';
import { FormScreen } from '@/ui/FormScreen';
import { LocationField, NoUnitScreen, useLocationChoice } from '@/ui/records';

const MAX_PREVIEW_ROW_COUNT = 30;

function validateList(text: string): string | undefined {
  const lines = parseItemList(text);
  for (const { lineNumber, name, quantity } of lines) {
    const problem = checkName(name) ?? checkQuantity(quantity);
    if (problem) return listEntryText.lineProblem(lineNumber, describeFieldProblem(problem));
  }
  return lines.length === 0 ? listEntryText.required : undefined;
}

export function ListEntryScreen({ parentId }: { parentId?: string }): ReactElement {
  const { items } = useRepositories();
  const choice = useLocationChoice('item', parentId);
  const form = useForm({ defaultValues: { text: '' } });
  const lines = parseItemList(useWatch({ control: form.control, name: 'text' }));
  if (!choice.destination) return <NoUnitScreen title={listEntryText.title} />;
  const { id: destinationId, location } = choice.destination;

  async function createItems({ text }: { text: string }): Promise<void> {
    const drafts = parseItemList(text).map(({ name, quantity }) => ({ name, quantity }));
    await items.createItems(destinationId, drafts);
    showToast({ message: listEntryText.added(drafts.length, getDestinationName(location)) });
  }

  return (
    <FormScreen
      title={listEntryText.title}
      form={form}
      saveLabel={listEntryText.add(lines.length)}
      onSave={createItems}
    >
      <TextField
        control={form.control}
        name="text"
        rules={{ validate: validateList }}
        label={listEntryText.list}
        placeholder={listEntryText.placeholder}
        hint={listEntryText.hint}
        autoFocus
        multiline
      />
      <LocationField choice={choice} />
      {lines.length > 0 && <ListPreview lines={lines} />}
    </FormScreen>
  );
}

function ListPreview({ lines }: { lines: readonly ItemListLine[] }): ReactElement {
  const remainingCount = lines.length - MAX_PREVIEW_ROW_COUNT;
  return (
    <>
      <SectionHeading title={listEntryText.preview(lines.length)} />
      <RowGroup>
        {lines.slice(0, MAX_PREVIEW_ROW_COUNT).map(({ lineNumber, name, quantity }) => (
          <ListRow
            key={lineNumber}
            title={
              <AppText variant="bodyStrong" numberOfLines={2}>
                {name}
              </AppText>
            }
            trailing={
              quantity !== 1 && (
                <AppText variant="bodyStrong">{recordText.quantity(quantity)}</AppText>
              )
            }
          />
        ))}
      </RowGroup>
      {remainingCount > 0 && (
        <AppText variant="secondary">{listEntryText.remainingCount(remainingCount)}</AppText>
      )}
    </>
  );
}
