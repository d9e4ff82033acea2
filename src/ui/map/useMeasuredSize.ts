import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/layout/viewport';

interface MeasuredSize extends Size {
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The last non-empty size of a view; 0 × 0 until it has had one. */
export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return { ...size, onLayout };
}
