import { getTagKey, normalizeTags } from './tags';
import { foldText } from './textFolding';

/** The state of a tag field: the tags already added, and the text still in the input. */
export interface TagInput {
  tags: string[];
  text: string;
}

/** Commas and semicolons, including those of Chinese, Japanese and Arabic keyboards. */
const TAG_SEPARATOR = /[,;，；、\u060c\u061b]/;

/** Includes the typed text, so that saving a form never drops it. */
export function resolveTags({ tags, text }: TagInput): string[] {
  return text.trim() === '' ? tags : normalizeTags([...tags, ...text.split(TAG_SEPARATOR)]);
}

/** Returns the `knownTags` that contain the typed text and are not added yet. */
export function suggestTags(knownTags: readonly string[], { tags, text }: TagInput): string[] {
  const addedKeys = new Set(tags.map(getTagKey));
  const query = foldText(text.trim());
  return knownTags.filter((tag) => !addedKeys.has(getTagKey(tag)) && foldText(tag).includes(query));
}
