import type { Photo } from '@/core/records';

import type { PhotoDraft, RecordFactory } from './recordFactory';
import type { RunWrite } from './recordWriter';

export class PhotoRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  /** `parentId` names an item or a container. */
  addPhotos(parentId: string, drafts: readonly PhotoDraft[]): Promise<Photo[]> {
    return this.runWrite((writer) => {
      const photos = this.factory.createPhotos(parentId, drafts);
      writer.insertUnder(parentId, photos);
      return photos;
    });
  }
}
