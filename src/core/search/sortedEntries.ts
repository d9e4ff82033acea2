import type { SearchEntry } from './searchEntry';

const MAX_BLOCK_LENGTH = 128;

/** Where one entry lies in the text of its block, with the values that a scan reads. */
export interface EntrySpan {
  startOffset: number;
  nameEndOffset: number;
  detailsEndOffset: number;
  endOffset: number;
  unitId: string;
  isItem: boolean;
  entry: SearchEntry;
}

/** The texts of consecutive entries as one string, so that one `indexOf` passes many entries. */
export interface PackedBlock {
  text: string;
  spans: EntrySpan[];
}

interface Block {
  entries: SearchEntry[];
  /** Absent after a change to `entries`. */
  packed?: PackedBlock;
}

function packEntries(entries: readonly SearchEntry[]): PackedBlock {
  let endOffset = 0;
  const spans = entries.map((entry) => {
    const startOffset = endOffset;
    endOffset += entry.text.length;
    return {
      startOffset,
      nameEndOffset: startOffset + entry.nameEndOffset,
      detailsEndOffset: startOffset + entry.detailsEndOffset,
      endOffset,
      unitId: entry.unitId,
      isItem: entry.record.type === 'item',
      entry,
    };
  });
  return { text: entries.map((entry) => entry.text).join(''), spans };
}

/** Binary search for the last value whose key is at most `key`. Returns -1 if there is none. */
function findFloorIndex<Value>(
  values: readonly Value[],
  key: string,
  getKey: (value: Value) => string,
): number {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (getKey(values[middleIndex] as Value) <= key) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** Entries in order of `sortKey`, split into blocks so that a change rewrites only one block. */
export class SortedEntries {
  private readonly blocks: Block[] = [];

  addEntry(entry: SearchEntry): void {
    const blockIndex = this.findBlockIndex(entry);
    const entries = this.blocks[blockIndex]?.entries ?? [];
    entries.splice(findFloorIndex(entries, entry.sortKey, ({ sortKey }) => sortKey) + 1, 0, entry);
    this.blocks[blockIndex] = { entries };
    if (entries.length > MAX_BLOCK_LENGTH) {
      this.blocks.splice(blockIndex + 1, 0, { entries: entries.splice(MAX_BLOCK_LENGTH / 2) });
    }
  }

  removeEntry(entry: SearchEntry): void {
    const blockIndex = this.findBlockIndex(entry);
    const entries = this.blocks[blockIndex]?.entries.filter((other) => other !== entry) ?? [];
    if (entries.length > 0) this.blocks[blockIndex] = { entries };
    else this.blocks.splice(blockIndex, 1);
  }

  /** Packs at most `maxBlockCount` changed blocks, and returns whether all blocks are packed. */
  packBlocks(maxBlockCount: number): boolean {
    const changedBlocks = this.blocks.filter((block) => !block.packed);
    for (const block of changedBlocks.slice(0, maxBlockCount)) {
      block.packed = packEntries(block.entries);
    }
    return changedBlocks.length <= maxBlockCount;
  }

  listPackedBlocks(): PackedBlock[] {
    return this.blocks.map((block) => (block.packed ??= packEntries(block.entries)));
  }

  private findBlockIndex({ sortKey }: SearchEntry): number {
    const getFirstKey = (block: Block): string => block.entries[0]?.sortKey ?? '';
    return Math.max(0, findFloorIndex(this.blocks, sortKey, getFirstKey));
  }
}
