import { InventoryError } from '@/core/errors';
import { checkInteger } from '@/core/fieldRules';
import type { ChildRecord, Item, ItemFields } from '@/core/records';
import { forEachInChunks } from '@/core/scheduling';
import { hasTag, normalizeTags } from '@/core/tags';

import { assertMovable } from './moves';
import type { ItemDraft, RecordFactory } from './recordFactory';
import type { RunWrite, Undo } from './recordWriter';

export class ItemRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  /** `parentId` names a container, an area, or a unit for unsorted items. */
  createItems(parentId: string, drafts: readonly ItemDraft[]): Promise<Item[]> {
    return this.runWrite((writer) => {
      const records = drafts.flatMap((draft): ChildRecord[] => {
        const item = this.factory.createItem(parentId, draft);
        return [item, ...this.factory.createPhotos(item.id, draft.photos ?? [])];
      });
      writer.insertUnder(parentId, records);
      writer.addRecentLocation(parentId);
      return records.filter((record) => record.type === 'item');
    });
  }

  updateItem(original: Item, values: Partial<ItemFields>): Promise<void> {
    return this.runWrite((writer) => writer.updateRecord<Item>(original, values));
  }

  /** Adds to the stored quantity, so that taps faster than the commits all count. */
  adjustQuantity(itemId: string, difference: number): Promise<void> {
    return this.runWrite((writer) => {
      const item = writer.requireRecordOfType('item', itemId);
      writer.updateRecord(item, { quantity: Math.max(0, item.quantity + difference) });
    });
  }

  async addTags(itemIds: readonly string[], tags: readonly string[]): Promise<Undo> {
    const normalizedTags = normalizeTags(tags);
    const additions: { itemId: string; addedTags: string[] }[] = [];
    await this.runWrite((writer) =>
      forEachInChunks(itemIds, (itemId) => {
        const item = writer.requireRecordOfType('item', itemId);
        const addedTags = normalizedTags.filter((tag) => !hasTag(item, tag));
        writer.updateRecord(item, { tags: [...item.tags, ...addedTags] });
        additions.push({ itemId, addedTags });
      }),
    );

    return () =>
      this.runWrite((writer) =>
        forEachInChunks(additions, ({ itemId, addedTags }) => {
          const item = writer.inventory.getRecordOfType('item', itemId);
          if (!item) return;
          writer.updateRecord(item, { tags: item.tags.filter((tag) => !addedTags.includes(tag)) });
        }),
      );
  }

  /** Moves some but not all pieces into a new item under `parentId`. The photos stay behind. */
  async moveQuantity(itemId: string, quantity: number, parentId: string): Promise<Undo> {
    const movedItemId = await this.runWrite((writer) => {
      const item = writer.requireRecordOfType('item', itemId);
      const fieldProblem = checkInteger(quantity, 1, item.quantity - 1);
      if (fieldProblem) {
        throw new InventoryError({ code: 'invalid_field', recordId: itemId, fieldProblem });
      }
      assertMovable(writer, item, parentId);

      const movedItem = this.factory.createItem(parentId, { ...item, quantity });
      writer.insertUnder(parentId, [movedItem]);
      writer.updateRecord(item, { quantity: item.quantity - quantity });
      writer.addRecentLocation(parentId);
      return movedItem.id;
    });

    return () =>
      this.runWrite((writer) => {
        const item = writer.requireRecordOfType('item', itemId);
        const movedItem = writer.requireRecordOfType('item', movedItemId);
        writer.updateRecord(item, { quantity: item.quantity + movedItem.quantity });
        writer.deleteRecord(movedItemId);
      });
  }
}
