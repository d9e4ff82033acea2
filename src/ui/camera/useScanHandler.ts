import type { BarcodeScanningResult } from 'expo-camera';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { resolveScannedCode, type LabelResolution } from '@/core/labels/labelLink';
import { createScanFilter } from '@/core/labels/scanFilter';
import { useRecordStore } from '@/hooks/useRecordStore';

interface ScanHandler {
  handleBarcode: (result: BarcodeScanningResult) => void;
  /** Stops the label that was scanned last from counting again if it is still in view. */
  handleCameraStart: () => void;
}

/** Turns the camera's per-frame reports into one `onScan` call per label shown. */
export function useScanHandler(onScan: (resolution: LabelResolution) => void): ScanHandler {
  const store = useRecordStore();
  const [filter] = useState(createScanFilter);
  const onScanRef = useRef(onScan);

  useLayoutEffect(() => {
    onScanRef.current = onScan;
  });

  const handleBarcode = useCallback(
    ({ data }: BarcodeScanningResult) => {
      if (filter.acceptCode(data, Date.now())) {
        onScanRef.current(resolveScannedCode(store.getInventory(), data));
      }
    },
    [filter, store],
  );

  return { handleBarcode, handleCameraStart: () => filter.extendLastScan(Date.now()) };
}
