import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { showError } from '@/ui/feedback';

export interface AsyncAction<Args extends unknown[]> {
  /** Has a stable identity, and does nothing while an earlier call is running. */
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Runs `action` once at a time. A failure goes to `onError`, which defaults to a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isLockedRef = useRef(false);
  const callbacksRef = useRef({ action, onError });

  useLayoutEffect(() => {
    callbacksRef.current = { action, onError };
  });

  const run = useCallback(async (...args: Args) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await callbacksRef.current.action(...args);
    } catch (error) {
      callbacksRef.current.onError(error);
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }, []);

  return { run, isRunning };
}
