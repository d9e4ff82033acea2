import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Item } from '@/core/records';
import { getTagKey, hasTag, listTags, normalizeTags } from '@/core/tags';
import { tagText } from '@/i18n/records';
import { Chip, ListRow, Sheet } from '@/ui/components';
import { spacing } from '@/ui/theme';

const MAX_CHIP_COUNT = 12;

interface TagFilterState {
  tags: readonly string[];
  selectedTag: string | undefined;
  onSelectTag: (tag: string | undefined) => void;
}

/** Filters `items`, which must be memoized. The filter lifts when no item has its tag any more. */
export function useTagFilter(
  items: readonly Item[],
): TagFilterState & { filteredItems: readonly Item[] } {
  const [requestedTag, setRequestedTag] = useState<string>();
  const tags = useMemo(() => listTags(items), [items]);
  const selectedTag = tags.find((tag) => getTagKey(tag) === getTagKey(requestedTag ?? ''));
  const filteredItems = useMemo(
    () => (selectedTag === undefined ? items : items.filter((item) => hasTag(item, selectedTag))),
    [items, selectedTag],
  );
  return { tags, selectedTag, onSelectTag: setRequestedTag, filteredItems };
}

interface TagFilterProps extends TagFilterState {
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling row of tags. Renders nothing when there are none. */
export function TagFilter({
  tags,
  selectedTag,
  onSelectTag,
  contentStyle,
}: TagFilterProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipTags = normalizeTags([...tags.slice(0, MAX_CHIP_COUNT), selectedTag ?? '']);
  if (chipTags.length === 0) return null;

  function selectFromSheet(tag: string): void {
    setIsSheetOpen(false);
    onSelectTag(tag);
  }

  return (
    <View role="radiogroup" aria-label={tagText.filter}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, contentStyle]}
      >
        <Chip
          label={tagText.all}
          isSelected={selectedTag === undefined}
          onPress={() => onSelectTag(undefined)}
        />
        {chipTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={tag === selectedTag}
            onPress={() => onSelectTag(tag === selectedTag ? undefined : tag)}
          />
        ))}
        {tags.length > MAX_CHIP_COUNT && (
          <Chip label={tagText.more} icon={Ellipsis} onPress={() => setIsSheetOpen(true)} />
        )}
      </ScrollView>
      <Sheet
        isVisible={isSheetOpen}
        title={tagText.filter}
        layout="fixed"
        onClose={() => setIsSheetOpen(false)}
      >
        <FlashList
          data={tags}
          renderItem={({ item: tag }) => (
            <ListRow
              title={tag}
              isSelected={tag === selectedTag}
              onPress={() => selectFromSheet(tag)}
            />
          )}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
