import * as Haptics from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ComponentProps } from 'react';

import type { LabelProblem } from '@/core/labels/labelLink';
import { describeLabelProblem } from '@/i18n/scan';
import { announceMessage, type Banner } from '@/ui/components';

const NOTICE_DURATION_MS = 10_000;

export type CameraNotice = ComponentProps<typeof Banner>;

export interface ScanFeedback {
  notice: CameraNotice | undefined;
  /** Without a `message`, only gives the haptic tick and clears the notice. */
  reportSuccess: (message?: string) => void;
  reportLabelProblem: (problem: LabelProblem) => void;
  /** The notice stays until the next report. */
  reportFailure: (title: string, message: string) => void;
}

/** Reports a scan by touch, speech and text, because the user is looking at a box. */
export function useScanFeedback(): ScanFeedback {
  const [notice, setNotice] = useState<CameraNotice>();

  useEffect(() => {
    if (!notice || notice.tone === 'danger') return;
    const timer = setTimeout(() => setNotice(undefined), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return {
    notice,
    reportSuccess(message) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      // A `Banner` announces only warnings and failures.
      if (message !== undefined) announceMessage(message);
      setNotice(message === undefined ? undefined : { icon: CircleCheck, message });
    },
    reportLabelProblem(problem) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
      setNotice({ tone: 'warning', ...describeLabelProblem(problem) });
    },
    reportFailure(title, message) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      setNotice({ tone: 'danger', title, message });
    },
  };
}
