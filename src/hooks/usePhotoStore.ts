import { createContext } from 'react';

import type { PhotoStore } from '@/services/photos/photoStore';

import { useRequiredContext } from './useRequiredContext';

export const PhotoStoreContext = createContext<PhotoStore | undefined>(undefined);
PhotoStoreContext.displayName = 'PhotoStoreContext';

/** Returns the photo files of the current account. */
export function usePhotoStore(): PhotoStore {
  return useRequiredContext(PhotoStoreContext);
}
