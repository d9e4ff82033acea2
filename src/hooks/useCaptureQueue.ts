import type { LocalDatabase } from '@/services/auth/localDatabase';
import { CaptureQueue } from '@/services/capture/captureQueue';
import type { FileStore } from '@/services/files/fileStore';

import { useServices } from './useServices';
import { useSession } from './useSession';

const queuesByDatabase = new WeakMap<LocalDatabase, CaptureQueue>();

function getCaptureQueue(database: LocalDatabase, fileStore: FileStore): CaptureQueue {
  const queue = queuesByDatabase.get(database) ?? new CaptureQueue(database, fileStore);
  queuesByDatabase.set(database, queue);
  return queue;
}

/** The queue of the current account. It keeps working after the camera screen has closed. */
export function useCaptureQueue(): CaptureQueue {
  return getCaptureQueue(useSession().database, useServices().fileStore);
}
