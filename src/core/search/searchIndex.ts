import isEqual from 'fast-deep-equal';

import type { Inventory } from '../inventory';
import type { InventoryRecord, RecordLocation } from '../records';
import { createYielder } from '../scheduling';
import { getTagKey } from '../tags';
import { rankEntries } from './ranking';
import {
  createSearchEntry,
  extendSearchContext,
  type SearchableRecord,
  type SearchContext,
  type SearchEntry,
} from './searchEntry';
import { buildSpacedSpellings, splitSearchWords } from './searchText';
import { SortedEntries } from './sortedEntries';
import type { SearchTerm } from './spanRanker';
import { Vocabulary } from './vocabulary';

export const SEARCH_PAGE_SIZE = 200;
const RECORDS_PER_CHUNK = 200;
const BLOCKS_PER_CHUNK = 20;

export interface SearchRequest {
  query: string;
  /** Restricts the results to one unit. */
  unitId?: string;
  /** Restricts the results to items with this tag. With a blank `query` it lists all of them. */
  tag?: string;
  /** Maximum number of rows. Defaults to `SEARCH_PAGE_SIZE`. */
  limit?: number;
}

export interface SearchRow {
  record: SearchableRecord;
  location: RecordLocation;
}

export interface SearchResults {
  /** Best first. */
  rows: SearchRow[];
  /** Number of matching records, including those past `limit`. */
  totalCount: number;
  /** How many of `totalCount` are items. */
  itemCount: number;
  /** The normalized words to pass to `findMatchRanges`. */
  matchedWords: string[];
  /** Whether nothing matched exactly and the rows match with a typo. */
  isApproximate: boolean;
}

const NO_RESULTS: SearchResults = {
  rows: [],
  totalCount: 0,
  itemCount: 0,
  matchedWords: [],
  isApproximate: false,
};

/**
 * Full-text index of the visible areas, containers and items. Changes are only queued; they are
 * indexed by `prepare` or by the next `search`. A record whose `SearchContext` changes queues its
 * children, so the first build, a move, a rename and a delete all spread down the tree alike.
 */
export class SearchIndex {
  private readonly pendingIds: Set<string>;
  private readonly contextsById = new Map<string, SearchContext>();
  private readonly entriesById = new Map<string, SearchEntry>();
  private readonly vocabulary = new Vocabulary();
  private readonly sortedEntries = new SortedEntries();

  constructor(private readonly getInventory: () => Inventory) {
    const units = getInventory().listUnits();
    this.pendingIds = new Set(units.map((unit) => unit.id));
  }

  /** Queues records that were created, changed or removed. Their descendants need not be listed. */
  invalidateRecords(ids: Iterable<string>): void {
    for (const id of ids) this.pendingIds.add(id);
  }

  /** Indexes all queued records, yielding between chunks. */
  async prepare(signal?: AbortSignal): Promise<void> {
    const yieldIfDue = createYielder();
    while (!signal?.aborted && !this.indexNextChunk()) await yieldIfDue();
  }

  /** Indexes queued records first, without yielding. After a large change, await `prepare`. */
  search({ query, unitId, tag, limit = SEARCH_PAGE_SIZE }: SearchRequest): SearchResults {
    const words = splitSearchWords(query);
    if (words.length === 0 && tag === undefined) return NO_RESULTS;
    while (this.pendingIds.size > 0) this.indexNextChunk();

    const blocks = this.sortedEntries.listPackedBlocks();
    const tagKey = tag === undefined ? undefined : getTagKey(tag);
    const findResults = (terms: SearchTerm[], isApproximate: boolean): SearchResults => {
      const filter = { terms, unitId, tagKey };
      const { entries, ...counts } = rankEntries(blocks, filter, limit);
      return {
        rows: this.buildRows(entries),
        ...counts,
        matchedWords: terms.flat(),
        isApproximate,
      };
    };

    const exactTerms = words.map((word) => [word]);
    const exactResults = findResults(exactTerms, false);
    if (exactResults.totalCount > 0) return exactResults;

    const spacedSpellings = buildSpacedSpellings(query);
    const typoTerms = words.map((word) =>
      this.vocabulary.listSpellings(word).concat(spacedSpellings.get(word) ?? []),
    );
    const hasCorrection = typoTerms.some((spellings) => spellings.length > 1);
    return hasCorrection ? findResults(typoTerms, true) : NO_RESULTS;
  }

  /** Indexes one chunk of queued records, and returns whether the index is now up to date. */
  private indexNextChunk(): boolean {
    const inventory = this.getInventory();
    let recordCount = 0;
    for (const id of this.pendingIds) {
      this.pendingIds.delete(id);
      const record = inventory.getRecord(id);
      this.updateEntry(id, record);
      this.updateContext(id, record);
      recordCount += 1;
      if (recordCount === RECORDS_PER_CHUNK) break;
    }
    return this.pendingIds.size === 0 && this.sortedEntries.packBlocks(BLOCKS_PER_CHUNK);
  }

  private buildRows(entries: readonly SearchEntry[]): SearchRow[] {
    const inventory = this.getInventory();
    return entries.flatMap(({ record }) => {
      const location = inventory.getLocation(record.id);
      return location ? { record, location } : [];
    });
  }

  private updateEntry(id: string, record: InventoryRecord | undefined): void {
    const previousEntry = this.entriesById.get(id);
    if (previousEntry) {
      this.entriesById.delete(id);
      this.sortedEntries.removeEntry(previousEntry);
    }
    const entry = record && this.createEntry(record);
    if (entry) {
      this.entriesById.set(id, entry);
      this.sortedEntries.addEntry(entry);
    }
  }

  private updateContext(id: string, record: InventoryRecord | undefined): void {
    const context = record && this.createContext(record);
    if (isEqual(context, this.contextsById.get(id))) return;
    if (context) this.contextsById.set(id, context);
    else this.contextsById.delete(id);
    for (const child of this.getInventory().listStoredChildren(id)) this.pendingIds.add(child.id);
  }

  private createEntry(record: InventoryRecord): SearchEntry | undefined {
    if (record.type === 'unit' || record.type === 'photo') return undefined;
    const parentContext = this.contextsById.get(record.parentId);
    return parentContext && createSearchEntry(record, parentContext, this.vocabulary);
  }

  private createContext(record: InventoryRecord): SearchContext | undefined {
    if (record.type === 'unit') return { unitId: record.id, locationText: '' };
    if (record.type === 'item' || record.type === 'photo') return undefined;
    const parentContext = this.contextsById.get(record.parentId);
    return parentContext && extendSearchContext(parentContext, record);
  }
}
