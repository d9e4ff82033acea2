import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { checkName, checkQuantity } from '@/core/fieldRules';
import { parseItemList, type ItemListLine } from '@/core/itemList';
import { useRepositories } from '@/hooks/useRepositories';
import { listEntryText } from '@/i18n/bulk';
import { getDestinationName, recordText } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import {
  AppText,
  BottomBar,
  Button,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  showToast,
  TextField,
} from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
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
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const lines = parseItemList(useWatch({ control, name: 'text' }));
  const { closeWithoutAsking } = useDiscardGuard(lines.length > 0);
  const { destination } = choice;

  const saveAction = useAsyncAction(
    handleSubmit(async ({ text }) => {
      if (!destination) return;
      const drafts = parseItemList(text).map(({ name, quantity }) => ({ name, quantity }));
      await items.createItems(destination.id, drafts);
      const destinationName = getDestinationName(destination.location);
      showToast({ message: listEntryText.added(drafts.length, destinationName) });
      await closeWithoutAsking();
    }),
  );

  if (!destination) return <NoUnitScreen title={listEntryText.title} />;

  return (
    <Screen
      header="cancel"
      title={listEntryText.title}
      footer={
        <BottomBar>
          <Button
            label={listEntryText.add(lines.length)}
            isLoading={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </BottomBar>
      }
    >
      <TextField
        control={control}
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
    </Screen>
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
