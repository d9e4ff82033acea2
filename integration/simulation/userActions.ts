import { PARENT_TYPES, RECORD_TYPES, type RecordType } from '@/core/records';
import type { ConflictCard, ConflictSide, UnsyncedChange } from '@/services/sync';
import { buildUnit } from '@/testing/recordBuilders';

import { listSubtreeVersions, listUnsentValues, listVisibleRecords } from './deviceViews';
import type { Client, SimulationState } from './simulationState';

export const USER_ACTION_WEIGHTS = {
  createUnit: 2,
  createChild: 8,
  editRecord: 14,
  toggleQuantity: 5,
  moveRecord: 8,
  deleteRecord: 5,
  undoAction: 4,
  resolveConflict: 4,
  reviewUnsyncedChange: 2,
};

/** What one user does in the app. Each method updates the ledger once the app confirms the save. */
export class UserActions {
  constructor(
    private readonly state: SimulationState,
    private readonly client: Client,
  ) {}

  private get device() {
    return this.client.device;
  }

  async createUnit() {
    const fields = buildUnit({ name: this.createText() });
    await this.trackSave('createUnit', () => this.device.repositories.units.createUnit(fields));
  }

  async createChild(type = this.pickChildType()) {
    const { random } = this.state;
    const parent = this.pickEditableRecord(PARENT_TYPES[type]);
    if (!parent) return;
    const { areas, containers, items, photos } = this.device.repositories;
    const name = this.createText();
    const bounds = { x: random.drawInteger(10), y: random.drawInteger(10), w: 1, h: 1 };
    const saves = {
      area: () => areas.saveAreas(parent.id, [{ values: { name, bounds, color: '#5B8DEF' } }]),
      container: () => containers.createContainers(parent.id, [{ labelId: 'B-1', name }]),
      item: () => items.createItems(parent.id, [{ name }]),
      photo: () => photos.addPhotos(parent.id, [{ id: random.createId(), bytes: 1000 }]),
    };
    await this.trackSave(`create ${type} in ${parent.id}`, saves[type]);
  }

  async editRecord() {
    const record = this.pickEditableRecord(['unit', 'area', 'container', 'item']);
    if (!record) return;
    const { units, areas, containers, items } = this.device.repositories;
    const field = 'notes' in record && this.state.random.drawBoolean(30) ? 'notes' : 'name';
    const values = { [field]: this.createText() };
    await this.trackSave(`edit ${record.id} ${JSON.stringify(values)}`, () => {
      if (record.type === 'unit') return units.updateUnit(record, values);
      if (record.type === 'container') return containers.updateContainer(record, values);
      if (record.type === 'item') return items.updateItem(record, values);
      return areas.saveAreas(record.parentId, [
        { original: record, values: { ...record, ...values } },
      ]);
    });
  }

  /** Returns to earlier values, on which a repeated batch could apply a second time. */
  async toggleQuantity() {
    const item = this.pickEditableRecord(['item']);
    if (!item) return;
    const quantity = item.quantity === 1 ? 2 : 1;
    await this.trackSave(`set quantity of ${item.id} to ${quantity}`, () =>
      this.device.editItem(item.id, { quantity }),
    );
  }

  async moveRecord() {
    const record = this.pickEditableRecord(['container', 'item']);
    const parent = record && this.pickEditableRecord(PARENT_TYPES[record.type]);
    if (!parent) return;
    await this.trackSave(`move ${record.id} to ${parent.id}`, async () =>
      this.client.undoStack.push(await this.device.moveRecord(record.id, parent.id)),
    );
  }

  async deleteRecord() {
    const { random, ledger } = this.state;
    const record = this.pickEditableRecord(RECORD_TYPES.slice(random.drawBoolean(30) ? 0 : 1));
    if (!record) return;
    const options = { keepContents: random.drawBoolean(30) };
    const { records } = this.device.repositories;
    await this.trackSave(`delete ${record.id} ${JSON.stringify(options)}`, async () =>
      this.client.undoStack.push(await records.deleteRecords([record.id], options)),
    );
    ledger.releaseRecords(listSubtreeVersions(this.device, record.id));
  }

  async undoAction() {
    const undo = this.client.undoStack.pop();
    if (undo) await this.trackSave('undo', undo);
  }

  async resolveConflict(card = this.state.random.pickValue(this.device.listCards())) {
    if (!card) return;
    const chosen = this.state.random.drawBoolean() && card.canKeep !== false ? 'local' : 'remote';
    const release = this.prepareRelease(card, chosen);
    this.logEvent(`choose ${chosen} on ${card.key}`);
    await this.device.services.conflicts.applyChoices([{ card, chosen }]);
    release();
  }

  async reviewUnsyncedChange() {
    const change = this.state.random.pickValue(this.device.listUnsynced());
    if (!change) return;
    if (this.state.random.drawBoolean()) return this.discardChange(change);
    this.logEvent(`retry ${change.recordId}`);
    await this.device.services.unsynced.retryChanges([change.recordId]);
  }

  async discardChange({ recordId }: UnsyncedChange) {
    const release = this.prepareUnsentRelease([recordId]);
    this.logEvent(`discard ${recordId}`);
    await this.device.services.unsynced.discardChanges([recordId]);
    release();
  }

  /** Returns a function that releases the values which the choice gives up. */
  private prepareRelease(card: ConflictCard, chosen: ConflictSide) {
    const { ledger } = this.state;
    if (card.kind === 'field') {
      const discardedValue = chosen === 'local' ? card.remoteValue : card.localValue;
      return () => ledger.releaseValues(card.record.id, { [card.field]: discardedValue });
    }
    if (card.kind === 'deleted_locally') {
      const deleted = chosen === 'local' ? listSubtreeVersions(this.device, card.record.id) : [];
      return () => ledger.releaseRecords(deleted);
    }
    const discarded = chosen === 'remote' ? card.changedRecords : [];
    return this.prepareUnsentRelease(discarded.map(({ id }) => id));
  }

  private prepareUnsentRelease(recordIds: readonly string[]) {
    const unsentValues = recordIds.flatMap((id) => listUnsentValues(this.device, id));
    return () =>
      unsentValues.forEach(([id, values]) => this.state.ledger.releaseValues(id, values));
  }

  private async trackSave(description: string, save: () => Promise<unknown>) {
    const { listStoredRecords } = this.device.store.getInventory();
    const recordsBefore = listStoredRecords();
    this.logEvent(description);
    await save();
    this.state.ledger.registerSave(recordsBefore, listStoredRecords());
  }

  private pickEditableRecord(types: readonly RecordType[]) {
    const { access } = this.device.repositories;
    const records = listVisibleRecords(this.device, types).filter(({ id }) => access.canEdit(id));
    return this.state.random.pickValue(records);
  }

  private pickChildType() {
    return this.state.random.pickWeightedKey({ area: 1, container: 2, item: 3, photo: 1 });
  }

  private createText() {
    return `text-${this.state.eventLog.length}`;
  }

  private logEvent(description: string) {
    this.state.eventLog.push(`${this.client.name} ${description}`);
  }
}
