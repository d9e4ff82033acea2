import { compareKeys, createSortKey } from '../naturalOrder';
import type { Area, Container, Item } from '../records';
import { getTagKey } from '../tags';
import { normalizeSearchText } from './searchText';

export type SearchableRecord = Area | Container | Item;

/** What a unit, area or container passes down to the records inside it. */
export interface SearchContext {
  unitId: string;
  /** Normalized Label ID, container name and area name. */
  locationText: string;
}

export interface SearchEntry {
  record: SearchableRecord;
  unitId: string;
  /**
   * Normalized name, details (tags and notes) and location, each preceded by a space. The offset
   * of a match tells which part it is in, so one `indexOf` both finds and ranks a word.
   */
  text: string;
  nameEndOffset: number;
  detailsEndOffset: number;
  tagKeys: string[];
  sortKey: string;
  /** Marks the entry for removal by the next `mergeEntries`. */
  isObsolete: boolean;
}

/** Sorts after the key of every name. */
const UNNAMED_SORT_KEY = '\uffff';

function getFullName(record: SearchableRecord): string {
  return record.type === 'container' ? `${record.labelId} ${record.name}` : record.name;
}

export function createSearchEntry(record: SearchableRecord, context: SearchContext): SearchEntry {
  const fullName = getFullName(record).trim();
  const tags = record.type === 'item' ? record.tags : [];
  const notes = record.type === 'area' ? '' : record.notes;
  const name = normalizeSearchText(fullName);
  const details = normalizeSearchText(`${tags.join(' ')} ${notes}`);
  return {
    record,
    unitId: context.unitId,
    text: ` ${name} ${details} ${context.locationText}`,
    nameEndOffset: name.length + 1,
    detailsEndOffset: name.length + details.length + 2,
    tagKeys: tags.map(getTagKey),
    sortKey: fullName === '' ? UNNAMED_SORT_KEY : createSortKey(fullName),
    isObsolete: false,
  };
}

export function extendSearchContext(
  context: SearchContext,
  record: Area | Container,
): SearchContext {
  const locationText = `${normalizeSearchText(getFullName(record))} ${context.locationText}`;
  return { unitId: context.unitId, locationText };
}

/** Returns the entries of both lists that are not obsolete, in order of `sortKey`. */
export function mergeEntries(
  sortedEntries: readonly SearchEntry[],
  addedEntries: readonly SearchEntry[],
): SearchEntry[] {
  const additions = addedEntries
    .filter((entry) => !entry.isObsolete)
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey));
  const mergedEntries: SearchEntry[] = [];
  let additionIndex = 0;
  let addition = additions[0];
  for (const entry of sortedEntries) {
    while (addition && addition.sortKey < entry.sortKey) {
      mergedEntries.push(addition);
      additionIndex += 1;
      addition = additions[additionIndex];
    }
    if (!entry.isObsolete) mergedEntries.push(entry);
  }
  return mergedEntries.concat(additions.slice(additionIndex));
}
