/**
 * Returns a function that runs `task`, one run at a time. Any number of calls during a run cause
 * one further run, and each call resolves after a run that began after it.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let activeRuns: Promise<void> | undefined;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      activeRuns = undefined;
    }
  }

  return () => {
    isRequested = true;
    activeRuns ??= Promise.resolve().then(runWhileRequested);
    return activeRuns;
  };
}
