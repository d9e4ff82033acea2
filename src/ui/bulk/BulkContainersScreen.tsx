import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { checkLabelId } from '@/core/fieldRules';
import { suggestNextLabelId } from '@/core/labelIds';
import { buildLabelIdSequence, checkSequenceLength } from '@/core/labels/labelIdSequence';
import { parseCount } from '@/core/numberInput';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { bulkContainersText } from '@/i18n/bulk';
import { describeFieldProblem } from '@/i18n/validation';
import { BottomBar, Button, Screen, showToast, TextField } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { routes } from '@/ui/navigation/routes';
import { LocationField, NoUnitScreen, useLocationChoice } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { LabelIdRange } from './LabelIdRange';

interface FormValues {
  firstLabelId: string;
  count: string;
}

/** Returns no Label IDs while a field is invalid. */
function listLabelIds({ firstLabelId = '', count = '' }: Partial<FormValues>): string[] {
  const length = parseCount(count);
  const problem = checkLabelId(firstLabelId) ?? checkSequenceLength(length);
  return problem ? [] : buildLabelIdSequence(firstLabelId.trim(), length);
}

/** Checks the last Label ID of the sequence, which is the longest. */
function validateFirstLabelId(firstLabelId: string, values: FormValues): string | undefined {
  return describeFieldProblem(checkLabelId(listLabelIds(values).at(-1) ?? firstLabelId));
}

function validateCount(count: string): string | undefined {
  return describeFieldProblem(checkSequenceLength(parseCount(count)));
}

export function BulkContainersScreen({ parentId }: { parentId?: string }): ReactElement {
  const inventory = useInventory();
  const repositories = useRepositories();
  const choice = useLocationChoice('container', parentId);
  const [defaultValues] = useState(() => ({
    firstLabelId: suggestNextLabelId(inventory),
    count: '',
  }));
  const { control, handleSubmit, formState } = useForm<FormValues>({ defaultValues });
  const { closeWithoutAsking } = useDiscardGuard(formState.isDirty);
  const labelIds = listLabelIds(useWatch({ control }));

  const saveAction = useAsyncAction(
    handleSubmit(async (values) => {
      if (!choice.destination) return;
      const drafts = listLabelIds(values).map((labelId) => ({ labelId, qrEnabled: true }));
      const containers = await repositories.containers.createContainers(
        choice.destination.id,
        drafts,
      );
      showToast({ message: bulkContainersText.added(containers.length) });
      await closeWithoutAsking(() => router.replace(routes.labels(containers.map(({ id }) => id))));
    }),
  );

  if (!choice.destination) return <NoUnitScreen title={bulkContainersText.title} />;

  return (
    <Screen
      header="cancel"
      title={bulkContainersText.title}
      footer={
        <BottomBar>
          <Button
            label={bulkContainersText.add(labelIds.length)}
            isLoading={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </BottomBar>
      }
    >
      <View style={styles.fields}>
        <TextField
          control={control}
          name="firstLabelId"
          rules={{ validate: validateFirstLabelId }}
          label={bulkContainersText.firstLabelId}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.field}
        />
        <TextField
          control={control}
          name="count"
          rules={{ validate: validateCount }}
          label={bulkContainersText.count}
          autoFocus
          inputMode="numeric"
          onSubmitEditing={() => saveAction.run()}
          style={styles.field}
        />
      </View>
      <LabelIdRange labelIds={labelIds} />
      <LocationField choice={choice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
