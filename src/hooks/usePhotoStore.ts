import type { PhotoStore } from '@/services/photos/photoStore';

import { useSession } from './useSession';

/** Returns the photo files of the current account. */
export function usePhotoStore(): PhotoStore {
  return useSession().database.photoStore;
}
