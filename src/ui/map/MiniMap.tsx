import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Floor } from '@/core/layout/floor';
import { fitViewport, getViewBounds, type Size } from '@/core/layout/viewport';

import { FloorPlan, type PlanArea } from './FloorPlan';

/** Leaves room for the stroke of the walls. */
const PADDING = 2;

interface MiniMapProps extends Size {
  unit: Floor;
  areas: readonly PlanArea[];
  highlightedAreaId?: string;
}

/** A static, decorative map of the whole unit, centred in `width` × `height` points. */
export function MiniMap({ unit, width, height, ...planProps }: MiniMapProps): ReactElement {
  return (
    <View aria-hidden>
      <FloorPlan
        {...planProps}
        isThumbnail
        floor={unit}
        viewport={fitViewport({ floor: unit, width, height, padding: PADDING })}
        clip={getViewBounds({ width, height })}
      />
    </View>
  );
}
