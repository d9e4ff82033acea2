import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { checkTags } from '@/core/fieldRules';
import { resolveTags, suggestTags, type TagInput } from '@/core/tagInput';
import { listTags } from '@/core/tags';
import { useRecordStore } from '@/hooks/useRecordStore';
import { tagText } from '@/i18n/records';
import { describeFieldProblem } from '@/i18n/validation';
import { AppText, Chip, ChipGroup, IconButton, Input } from '@/ui/components';
import { spacing } from '@/ui/theme';

const MAX_SUGGESTION_COUNT = 8;

interface TagFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, TagInput>;
  isRequired?: boolean;
}

/** Edits a `TagInput` field of a form, and suggests the tags that other items have. */
export function TagField<Values extends FieldValues>({
  control,
  name,
  isRequired = false,
}: TagFieldProps<Values>): ReactElement {
  const store = useRecordStore();
  // Read once, because it scans every item.
  const [knownTags] = useState(() => listTags(store.getInventory().listRecords('item')));

  function validateTags(input: TagInput): string | undefined {
    const resolvedTags = resolveTags(input);
    if (isRequired && resolvedTags.length === 0) return tagText.required;
    return describeFieldProblem(checkTags(resolvedTags));
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: validateTags } });
  const { tags, text }: TagInput = value;
  const addTypedTags = (): void => onChange({ tags: resolveTags(value), text: '' });

  return (
    <View style={styles.field}>
      <AppText variant="label">{tagText.tags}</AppText>
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={tagText.remove(tag)}
            tone="strong"
            trailingIcon={X}
            onPress={() => onChange({ tags: tags.filter((addedTag) => addedTag !== tag), text })}
          />
        ))}
      </ChipGroup>
      <Input
        ref={ref}
        label={tagText.tags}
        isLabelHidden
        placeholder={tagText.placeholder}
        value={text}
        errorMessage={fieldState.error?.message}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={(typedText) => onChange({ tags, text: typedText })}
        onSubmitEditing={addTypedTags}
        trailing={
          text !== '' && <IconButton icon={Plus} label={tagText.addTyped} onPress={addTypedTags} />
        }
      />
      <ChipGroup>
        {suggestTags(knownTags, value)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={tagText.add(tag)}
              icon={Plus}
              onPress={() => onChange({ tags: [...tags, tag], text: '' })}
            />
          ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
