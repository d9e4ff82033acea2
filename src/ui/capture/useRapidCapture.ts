import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Destination } from '@/core/destinations';
import { useCaptureQueue } from '@/hooks/useCaptureQueue';
import { usePlan } from '@/hooks/usePlan';
import { useServices } from '@/hooks/useServices';
import { captureText } from '@/i18n/capture';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { describeLimitProblem } from '@/i18n/limits';
import type { Camera } from '@/ui/camera/CameraPreview';
import type { CameraNotice, ScanFeedback } from '@/ui/camera/useScanFeedback';
import { findPlansAction } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

const MAX_GALLERY_IMAGE_COUNT = 50;

interface RapidCapture {
  setCamera: (camera: Camera | null) => void;
  canTakeShot: boolean;
  isTakingShot: boolean;
  takeShot: () => void;
  /** Adds an item for each chosen image. Undefined at a plan limit. */
  pickFromGallery: (() => void) | undefined;
  /** The items added since the screen opened, oldest first. */
  itemIds: readonly string[];
  /** Describes failed shots or a reached limit. */
  notice: CameraNotice | undefined;
}

export function useRapidCapture(destination: Destination, feedback: ScanFeedback): RapidCapture {
  const { dialogs, imagePicker } = useServices();
  const queue = useCaptureQueue();
  const { itemIds, failures, savingCount } = useStore(queue.state);
  const [initialItemCount] = useState(itemIds.length);
  const [camera, setCamera] = useState<Camera | null>(null);
  // An upgrade on the Plans screen must lift the limit here.
  usePlan();
  const unitId = destination.location.unit.id;
  const limitProblem = queue.findLimitProblem(unitId);

  const shotAction = useAsyncAction(
    async () => {
      if (!camera) return;
      void queue.addShot(destination.id, await camera.takePicture());
      feedback.reportSuccess();
    },
    () => feedback.reportFailure(captureText.pictureFailedTitle, captureText.pictureFailedMessage),
  );

  // Closing the screen releases the camera, which would lose the picture that it is taking.
  usePreventRemove(shotAction.isRunning, () => {});

  const galleryAction = useAsyncAction(async () => {
    let allowedCount = MAX_GALLERY_IMAGE_COUNT;
    while (allowedCount > 1 && queue.findLimitProblem(unitId, allowedCount)) allowedCount -= 1;
    const result = await imagePicker.pickImages('gallery', allowedCount);
    if (result.status !== 'picked') return;
    for (const uri of result.uris) void queue.addShot(destination.id, uri);
  });

  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: captureText.discardTitle(failures.length),
      message: captureText.discardMessage,
      confirmLabel: commonText.discard,
      isDestructive: true,
    });
    if (isConfirmed) await queue.discardFailedShots();
  });

  function getNotice(): CameraNotice | undefined {
    const [firstFailure] = failures;
    if (firstFailure) {
      return {
        tone: 'danger',
        title: captureText.failedTitle(failures.length),
        message: describeError(firstFailure.error),
        actions: [
          { label: commonText.retry, onPress: () => queue.retryFailedShots() },
          { label: commonText.discard, onPress: discardAction.run },
        ],
      };
    }
    // A shot counts twice for a moment, between its photo's commit and its removal from the queue.
    if (!limitProblem || savingCount > 0) return undefined;
    const plansAction = findPlansAction(limitProblem);
    const message = describeLimitProblem(limitProblem);
    return { tone: 'warning', message, actions: plansAction && [plansAction] };
  }

  return {
    setCamera,
    canTakeShot: camera !== null && !limitProblem && !shotAction.isRunning,
    isTakingShot: shotAction.isRunning,
    takeShot: shotAction.run,
    pickFromGallery: limitProblem ? undefined : galleryAction.run,
    itemIds: itemIds.slice(initialItemCount),
    notice: getNotice(),
  };
}
