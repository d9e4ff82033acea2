import { useCallback, useSyncExternalStore } from 'react';

import type { PhotoVariant } from '@/services/photos/photoStore';

import { usePhotoStore } from './usePhotoStore';

/**
 * Returns the URI of `variant`, or of the other variant while only that one is on this device.
 * The component renders again when a file of the photo arrives.
 */
export function usePhotoUri(
  photoId: string | undefined,
  variant: PhotoVariant,
): string | undefined {
  const photoStore = usePhotoStore();

  const subscribe = useCallback(
    (onChange: () => void) =>
      photoStore.subscribe((changedPhotoId) => {
        if (changedPhotoId === photoId) onChange();
      }),
    [photoStore, photoId],
  );

  return useSyncExternalStore(subscribe, () => {
    if (photoId === undefined) return undefined;
    return (
      photoStore.getPhotoUri(photoId, variant) ??
      photoStore.getPhotoUri(photoId, variant === 'full' ? 'thumbnail' : 'full')
    );
  });
}
