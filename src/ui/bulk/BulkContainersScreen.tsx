import type { Href } from 'expo-router';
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
import { showToast, TextField } from '@/ui/components';
import { FormScreen } from '@/ui/FormScreen';
import { routes } from '@/ui/navigation/routes';
import { LocationField, NoUnitScreen, useLocationChoice } from '@/ui/records';
import { spacing, useFontScale } from '@/ui/theme';

import { LabelIdRange } from './LabelIdRange';

const MIN_FIELD_WIDTH = 130;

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
  const fieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_FIELD_WIDTH * useFontScale(),
  };
  const [defaultValues] = useState(() => ({
    firstLabelId: suggestNextLabelId(inventory),
    count: '',
  }));
  const form = useForm<FormValues>({ defaultValues });
  const labelIds = listLabelIds(useWatch({ control: form.control }));
  if (!choice.destination) return <NoUnitScreen title={bulkContainersText.title} />;
  const destinationId = choice.destination.id;

  async function createContainers(values: FormValues): Promise<Href> {
    const drafts = listLabelIds(values).map((labelId) => ({ labelId, qrEnabled: true }));
    const containers = await repositories.containers.createContainers(destinationId, drafts);
    showToast({ message: bulkContainersText.added(containers.length) });
    return routes.labels(containers.map(({ id }) => id));
  }

  return (
    <FormScreen
      title={bulkContainersText.title}
      form={form}
      saveLabel={bulkContainersText.add(labelIds.length)}
      onSave={createContainers}
    >
      <View style={styles.fields}>
        <TextField
          control={form.control}
          name="firstLabelId"
          rules={{ validate: validateFirstLabelId }}
          label={bulkContainersText.firstLabelId}
          autoCapitalize="characters"
          autoCorrect={false}
          style={fieldStyle}
        />
        <TextField
          control={form.control}
          name="count"
          rules={{ validate: validateCount }}
          label={bulkContainersText.count}
          autoFocus
          inputMode="numeric"
          style={fieldStyle}
        />
      </View>
      <LabelIdRange labelIds={labelIds} />
      <LocationField choice={choice} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
