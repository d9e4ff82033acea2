import { useCallback, useEffect, useRef, useState } from 'react';

import type { ReportProgress } from '@/core/progress';
import { createYielder } from '@/core/scheduling';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export interface TaskStatus {
  isRunning: boolean;
  fraction: number;
  cancel: () => void;
}

/**
 * Runs long work once at a time. Cancelling, or leaving the screen, stops it at its next progress
 * report, without a call to `onError`.
 */
export function useCancellableTask<Args extends unknown[]>(
  task: (reportProgress: ReportProgress, ...args: Args) => Promise<void>,
  onError: (error: unknown) => void,
): AsyncAction<Args> & TaskStatus {
  const [fraction, setFraction] = useState(0);
  const isCancelledRef = useRef(false);

  const action = useAsyncAction(async (...args: Args) => {
    const yieldIfDue = createYielder();

    async function reportProgress(completedFraction: number): Promise<void> {
      setFraction(Math.floor(completedFraction * 100) / 100);
      await yieldIfDue();
      if (isCancelledRef.current) throw new Error('Task was cancelled');
    }

    isCancelledRef.current = false;
    setFraction(0);
    try {
      await task(reportProgress, ...args);
    } catch (error) {
      if (!isCancelledRef.current) throw error;
    }
  }, onError);

  const cancel = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  return { ...action, fraction, cancel };
}
