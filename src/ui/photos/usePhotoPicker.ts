import { useState } from 'react';

import { CodedError, type LimitProblem } from '@/core/errors';
import { usePhotoStore } from '@/hooks/usePhotoStore';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/hooks/useServices';
import { photoText } from '@/i18n/photos';
import type { ImageSource } from '@/services/device/deviceServices';
import type { ImportedPhoto } from '@/services/photos/photoStore';
import { showError } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

interface PhotoPickerOptions {
  /** The unit whose owner's plan the photos count toward. */
  unitId: string;
  maxPhotoCount: number;
  onPicked: (photos: ImportedPhoto[]) => void | Promise<void>;
}

export interface PhotoPicker {
  pickPhotos: (source: ImageSource) => void;
  isPicking: boolean;
  deniedSources: Record<ImageSource, boolean>;
  /** Set when the last attempt was refused because the plan has no room for another photo. */
  limitProblem: LimitProblem | undefined;
}

const NO_DENIED_SOURCES = { camera: false, gallery: false };

/** Checks the plan, opens the camera or the gallery, and stores the compressed photo files. */
export function usePhotoPicker({
  unitId,
  maxPhotoCount,
  onPicked,
}: PhotoPickerOptions): PhotoPicker {
  const { imagePicker } = useServices();
  const { access } = useRepositories();
  const photoStore = usePhotoStore();
  const [deniedSources, setDeniedSources] = useState(NO_DENIED_SOURCES);
  const [limitProblem, setLimitProblem] = useState<LimitProblem>();

  function findLimitProblem(photoCount: number): LimitProblem | undefined {
    return access.findLimitProblem({ photoCount, photoBytes: 1 }, unitId);
  }

  const { run, isRunning } = useAsyncAction(async (source: ImageSource) => {
    const problem = findLimitProblem(1);
    setLimitProblem(problem);
    if (problem) return;

    let allowedCount = maxPhotoCount;
    while (findLimitProblem(allowedCount)) allowedCount -= 1;
    const result = await imagePicker.pickImages(source, allowedCount);
    if (result.status === 'denied') setDeniedSources({ ...deniedSources, [source]: true });
    if (result.status !== 'picked') return;

    setDeniedSources(NO_DENIED_SOURCES);
    const photos: ImportedPhoto[] = [];
    // One at a time, because each decoded image takes tens of megabytes.
    for (const uri of result.uris) photos.push(await photoStore.importImage(uri));
    await onPicked(photos);
  }, showPickError);

  return { pickPhotos: run, isPicking: isRunning, deniedSources, limitProblem };
}

function showPickError(error: unknown): void {
  showError(error, error instanceof CodedError ? undefined : photoText.importFailed);
}
