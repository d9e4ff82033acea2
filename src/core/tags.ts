import { sortNaturally } from './naturalOrder';
import type { ItemFields } from './records';

/** Tags that differ only in letter case are the same tag. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

export function hasTag(item: Pick<ItemFields, 'tags'>, tag: string): boolean {
  const key = getTagKey(tag);
  return item.tags.some((itemTag) => getTagKey(itemTag) === key);
}

/** Trims each tag and drops blanks and repeats, keeping the first spelling. */
export function normalizeTags(tags: readonly string[]): string[] {
  const seenKeys = new Set<string>();
  const distinctTags: string[] = [];
  for (const untrimmedTag of tags) {
    const tag = untrimmedTag.trim();
    const key = getTagKey(tag);
    if (tag !== '' && !seenKeys.has(key)) distinctTags.push(tag);
    seenKeys.add(key);
  }
  return distinctTags;
}

/** Returns the distinct tags of `items` in natural order. */
export function listTags(items: readonly Pick<ItemFields, 'tags'>[]): string[] {
  const spellings = new Set(items.flatMap((item) => item.tags));
  return sortNaturally(normalizeTags([...spellings]), (tag) => tag);
}
