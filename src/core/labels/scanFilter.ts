/** How long a code must be out of view before it counts as a new scan. */
export const RESCAN_DELAY_MS = 2000;

interface ScanFilter {
  /** Records a camera frame that holds `code`, and returns whether it starts a new scan. */
  acceptCode: (code: string, timeMs: number) => boolean;
  /** Keeps ignoring the last code after the camera was off, in case it is still in view. */
  extendLastScan: (timeMs: number) => void;
}

/** The camera reports a code on every frame. The filter passes one report per showing. */
export function createScanFilter(): ScanFilter {
  const lastSeenTimesMs = new Map<string, number>();
  let lastAcceptedCode: string | undefined;
  return {
    acceptCode(code, timeMs) {
      const isNewScan = timeMs - (lastSeenTimesMs.get(code) ?? -Infinity) >= RESCAN_DELAY_MS;
      lastSeenTimesMs.set(code, timeMs);
      if (isNewScan) lastAcceptedCode = code;
      return isNewScan;
    },
    extendLastScan(timeMs) {
      if (lastAcceptedCode !== undefined) lastSeenTimesMs.set(lastAcceptedCode, timeMs);
    },
  };
}
