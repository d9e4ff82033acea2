import { createStore } from 'zustand/vanilla';

import type { LimitProblem } from '@/core/errors';
import { createSerialQueue } from '@/core/serialQueue';
import type { LocalDatabase } from '@/services/auth/localDatabase';
import type { FileStore } from '@/services/files/fileStore';

const FILE_EXTENSION = '.jpg';

/** A picture on its way to becoming an item with a photo. A retry resumes at the failed step. */
interface Shot {
  /** Absent until the item is committed. */
  itemId?: string;
  /** Where the item is created. */
  parentId: string;
  /** The cache file of the camera or gallery. Absent once it has moved into the capture directory. */
  sourceUri?: string;
}

interface CaptureState {
  savingCount: number;
  failures: readonly { shot: Shot; error: unknown }[];
  /** The items that this queue has created, oldest first. */
  itemIds: readonly string[];
}

/**
 * Saves each shot as an unnamed item at once, and compresses the pictures one at a time afterwards.
 * Until then a picture waits in a file named after its item, so it survives a kill of the app.
 */
export class CaptureQueue {
  readonly state = createStore<CaptureState>(() => ({ savingCount: 0, failures: [], itemIds: [] }));
  private readonly runSerially = createSerialQueue();
  private hasRecoveredShots = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly fileStore: FileStore,
  ) {}

  /** Checks `shotCount` more shots in the unit `unitId`, on top of those that are not yet photos. */
  findLimitProblem(unitId: string, shotCount = 1): LimitProblem | undefined {
    const { savingCount, failures } = this.state.getState();
    const photoCount = savingCount + failures.length + shotCount;
    const addition = { itemCount: shotCount, photoCount, photoBytes: 1 };
    return this.database.repositories.access.findLimitProblem(addition, unitId);
  }

  /** Resolves when the shot is saved or listed in `failures`. */
  addShot(parentId: string, sourceUri: string): Promise<void> {
    return this.processShot({ parentId, sourceUri });
  }

  /** Resumes the shots that were unfinished when the app last stopped. */
  async recoverShots(): Promise<void> {
    if (this.hasRecoveredShots) return;
    this.hasRecoveredShots = true;
    const inventory = this.database.store.getInventory();
    const fileNames = this.fileStore.listFileNames(this.database.captureDirectory);
    const recoveries = fileNames.map((fileName) => {
      const itemId = fileName.slice(0, -FILE_EXTENSION.length);
      const item = inventory.getRecordOfType('item', itemId);
      return item
        ? this.processShot({ itemId, parentId: item.parentId })
        : this.fileStore.deleteFile(this.getPicturePath(itemId));
    });
    await Promise.all(recoveries);
  }

  async retryFailedShots(): Promise<void> {
    await Promise.all(this.takeFailedShots().map((shot) => this.processShot(shot)));
  }

  /** Deletes the pictures. Items that were already created stay, without a photo. */
  async discardFailedShots(): Promise<void> {
    for (const { itemId } of this.takeFailedShots()) {
      if (itemId !== undefined) await this.fileStore.deleteFile(this.getPicturePath(itemId));
    }
  }

  private takeFailedShots(): Shot[] {
    const { failures } = this.state.getState();
    this.state.setState({ failures: [] });
    return failures.map(({ shot }) => shot);
  }

  private getPicturePath(itemId: string): string {
    return `${this.database.captureDirectory}/${itemId}${FILE_EXTENSION}`;
  }

  private async processShot(shot: Shot): Promise<void> {
    this.state.setState(({ savingCount }) => ({ savingCount: savingCount + 1 }));
    try {
      const itemId = (shot.itemId ??= await this.createItem(shot.parentId));
      if (shot.sourceUri !== undefined) {
        await this.fileStore.moveFromUri(shot.sourceUri, this.getPicturePath(itemId));
        shot.sourceUri = undefined;
      }
      // A decoded 12-megapixel picture takes 48 MB, so only one is in memory at a time.
      await this.runSerially(() => this.attachPhoto(itemId));
    } catch (error) {
      this.state.setState(({ failures }) => ({ failures: [...failures, { shot, error }] }));
    } finally {
      this.state.setState(({ savingCount }) => ({ savingCount: savingCount - 1 }));
    }
  }

  private async createItem(parentId: string): Promise<string> {
    const [item] = await this.database.repositories.items.createItems(parentId, [{ name: '' }]);
    if (!item) throw new Error(`createItems returned no item for parent ${parentId}`);
    this.state.setState(({ itemIds }) => ({ itemIds: [...itemIds, item.id] }));
    return item.id;
  }

  private async attachPhoto(itemId: string): Promise<void> {
    const { store, repositories, photoStore } = this.database;
    // The picture of a deleted item stays for `recoverShots`, in case the delete is undone.
    if (!store.getInventory().getRecord(itemId)) return;

    const picturePath = this.getPicturePath(itemId);
    const pictureUri = this.fileStore.getUri(picturePath);
    if (pictureUri === undefined) throw new Error(`Picture file ${picturePath} does not exist`);
    const photo = await photoStore.importImage(pictureUri);

    // An earlier attempt may have stopped between the commit and the deletion of the picture.
    const existingPhotos = store.getInventory().listChildren(itemId, 'photo');
    if (!existingPhotos.some(({ bytes }) => bytes === photo.bytes)) {
      await repositories.photos.addPhotos(itemId, [photo]);
    }
    await this.fileStore.deleteFile(picturePath);
  }
}
