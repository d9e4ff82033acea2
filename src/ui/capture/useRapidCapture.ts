import type { CameraView } from 'expo-camera';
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
import type { CameraNotice } from '@/ui/camera/CameraOverlay';
import type { ScanFeedback } from '@/ui/camera/useScanFeedback';
import { findPlansAction } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

/** The picture is compressed again later, so the camera's maximum would only cost time. */
const PICTURE_QUALITY = 0.9;

interface RapidCapture {
  setCamera: (camera: CameraView | null) => void;
  canTakeShot: boolean;
  takeShot: () => void;
  /** The items added since the screen opened, oldest first. */
  itemIds: readonly string[];
  /** Describes failed shots or a reached limit. */
  notice: CameraNotice | undefined;
}

export function useRapidCapture(destination: Destination, feedback: ScanFeedback): RapidCapture {
  const { dialogs } = useServices();
  const queue = useCaptureQueue();
  const { itemIds, failures, savingCount } = useStore(queue.state);
  const [initialItemCount] = useState(itemIds.length);
  const [camera, setCamera] = useState<CameraView | null>(null);
  // An upgrade on the Plans screen must lift the limit here.
  usePlan();
  const limitProblem = queue.findLimitProblem(destination.location.unit.id);

  const shotAction = useAsyncAction(
    async () => {
      if (!camera) return;
      const picture = await camera.takePictureAsync({ quality: PICTURE_QUALITY });
      void queue.addShot(destination.id, picture.uri);
      feedback.reportSuccess();
    },
    () => feedback.reportFailure(captureText.pictureFailedTitle, captureText.pictureFailedMessage),
  );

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
    takeShot: shotAction.run,
    itemIds: itemIds.slice(initialItemCount),
    notice: getNotice(),
  };
}
