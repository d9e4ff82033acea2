/**
 * Awaited between the chunks of long work, with the completed fraction from 0 to 1. The caller
 * uses it to draw progress and yield to the event loop, and rejects it to cancel the work. Work
 * that ends in a commit reports 1 just before it, as its last point of cancellation.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

const CHUNK_SIZE = 1000;

/** Maps the progress of one phase onto the range from `start` to `end` of the whole work. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

export async function forEachChunk<Value>(
  values: readonly Value[],
  reportProgress: ReportProgress,
  processChunk: (chunk: Value[]) => void,
): Promise<void> {
  for (let start = 0; start < values.length; start += CHUNK_SIZE) {
    await reportProgress(start / values.length);
    processChunk(values.slice(start, start + CHUNK_SIZE));
  }
}
