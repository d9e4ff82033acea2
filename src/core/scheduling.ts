const MAX_BLOCKING_MS = 40;

/** Uses a timer because React Native's `setImmediate` is a microtask and lets no event through. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function to await between chunks. It yields only once the time slice is used up. */
export function createYielder(): () => Promise<void> {
  let deadline = Date.now() + MAX_BLOCKING_MS;
  return async () => {
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + MAX_BLOCKING_MS;
    }
  };
}

/** Calls `visit` for each value. It never yields for an input of at most `chunkSize` values. */
export async function forEachInChunks<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
  chunkSize = 200,
): Promise<void> {
  const yieldIfDue = createYielder();
  for (let start = 0; start < values.length; start += chunkSize) {
    if (start > 0) await yieldIfDue();
    values.slice(start, start + chunkSize).forEach(visit);
  }
}
