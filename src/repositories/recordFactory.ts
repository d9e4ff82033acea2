import type {
  Area,
  AreaFields,
  Container,
  ContainerFields,
  Item,
  ItemFields,
  Photo,
  Unit,
  UnitFields,
} from '@/core/records';

export interface RecordGenerators {
  createId: () => string;
  createQrToken: () => string;
  getCurrentDate: () => Date;
}

export type ContainerDraft = Pick<ContainerFields, 'labelId'> & Partial<ContainerFields>;

/** Describes image files that are already stored under the id. */
export type PhotoDraft = Pick<Photo, 'id' | 'bytes'>;

export type ItemDraft = Pick<ItemFields, 'name'> &
  Partial<ItemFields> & { photos?: readonly PhotoDraft[] };

/** Builds new records with ids, tokens and default values. It stores nothing. */
export class RecordFactory {
  constructor(private readonly generators: RecordGenerators) {}

  createUnit({ name, widthFt, lengthFt, gridFt, doorSide }: UnitFields): Unit {
    return { type: 'unit', ...this.createBase(), name, widthFt, lengthFt, gridFt, doorSide };
  }

  createArea(parentId: string, { name, bounds, color }: AreaFields): Area {
    return { type: 'area', ...this.createBase(), parentId, name, bounds, color };
  }

  createContainer(parentId: string, draft: ContainerDraft): Container {
    const { labelId, name = '', notes = '', stackPosition = null, qrEnabled = true } = draft;
    const qrToken = this.generators.createQrToken();
    const fields = { labelId, name, notes, stackPosition, qrEnabled, qrToken };
    return { type: 'container', ...this.createBase(), parentId, ...fields };
  }

  createItem(parentId: string, draft: ItemDraft): Item {
    const { name, quantity = 1, notes = '', tags = [], valueCents = null } = draft;
    const fields = { name, quantity, notes, tags, valueCents };
    return { type: 'item', ...this.createBase(), parentId, ...fields };
  }

  /** Photos are listed by creation time, so each is dated 1 ms after the one before it. */
  createPhotos(parentId: string, drafts: readonly PhotoDraft[]): Photo[] {
    const startTime = this.generators.getCurrentDate().getTime();
    return drafts.map(({ id, bytes }, index) => {
      const createdAt = new Date(startTime + index).toISOString();
      return { type: 'photo', id, createdAt, deleted: false, parentId, bytes };
    });
  }

  private createBase(): Pick<Unit, 'id' | 'createdAt' | 'deleted'> {
    const { createId, getCurrentDate } = this.generators;
    return { id: createId(), createdAt: getCurrentDate().toISOString(), deleted: false };
  }
}
