import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCaptureQueue } from '@/hooks/useCaptureQueue';
import { captureText } from '@/i18n/capture';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { showToast } from '@/ui/components';
import { showError } from '@/ui/feedback';

const RAPID_CAPTURE_PATHNAME = '/item/capture';

/** Resumes unfinished shots at start-up, and reports failed ones while the camera is closed. */
export function CaptureMonitor(): null {
  const queue = useCaptureQueue();
  const failures = useStore(queue.state, (state) => state.failures);
  const isCameraOpen = usePathname() === RAPID_CAPTURE_PATHNAME;

  useEffect(() => {
    queue.recoverShots().catch(showError);
  }, [queue]);

  useEffect(() => {
    const [firstFailure] = failures;
    if (!firstFailure || isCameraOpen) return;
    showToast({
      message: `${captureText.failedTitle(failures.length)}. ${describeError(firstFailure.error)}`,
      tone: 'danger',
      action: { label: commonText.retry, onPress: () => queue.retryFailedShots() },
    });
  }, [failures, isCameraOpen, queue]);

  return null;
}
