import { createSortKey } from '../naturalOrder';
import type { Area, Container, Item } from '../records';
import { getTagKey } from '../tags';
import { normalizeSearchText } from './searchText';
import type { Vocabulary } from './vocabulary';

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
  /** Unique, and in the natural order of the names. */
  sortKey: string;
}

/** Sorts after the key of every name. */
const UNNAMED_SORT_KEY = '\uffff';

function getFullName(record: SearchableRecord): string {
  return record.type === 'container' ? `${record.labelId} ${record.name}` : record.name;
}

/** Also adds the record's words to `vocabulary`. */
export function createSearchEntry(
  record: SearchableRecord,
  context: SearchContext,
  vocabulary: Vocabulary,
): SearchEntry {
  const fullName = getFullName(record).trim();
  const tags = record.type === 'item' ? record.tags : [];
  const notes = record.type === 'area' ? '' : record.notes;
  const name = vocabulary.addText(fullName);
  const details = vocabulary.addText(`${tags.join(' ')} ${notes}`);
  return {
    record,
    unitId: context.unitId,
    text: ` ${name} ${details} ${context.locationText}`,
    nameEndOffset: name.length + 1,
    detailsEndOffset: name.length + details.length + 2,
    tagKeys: tags.map(getTagKey),
    sortKey: `${createSortKey(fullName) || UNNAMED_SORT_KEY}\0${record.id}`,
  };
}

export function extendSearchContext(
  context: SearchContext,
  record: Area | Container,
): SearchContext {
  const locationText = `${normalizeSearchText(getFullName(record))} ${context.locationText}`;
  return { unitId: context.unitId, locationText };
}
