import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { areBoundsEqual, dragBounds } from '@/core/layout/areaDrag';
import type { PlacedArea, Point } from '@/core/layout/floor';
import { findDragTarget, type DragTarget } from '@/core/layout/hitTesting';
import { isValidPlacement } from '@/core/layout/placement';
import type { Bounds } from '@/core/records';
import type { AreaDragGesture } from '@/ui/map/useMapGesture';
import type { MapViewport } from '@/ui/map/useMapViewport';

import { useSnapHaptics } from './useSnapHaptics';

const SPRING_BACK = { duration: 300, dampingRatio: 0.8 };

/** Where an area is shown from the start of its drag until React has the result. */
export interface DragPreview {
  areaId: SharedValue<string | undefined>;
  bounds: SharedValue<Bounds>;
  isValid: SharedValue<boolean>;
}

interface AreaDragOptions {
  mapViewport: MapViewport;
  areas: readonly PlacedArea[];
  selectedAreaId: string | undefined;
  onDragStart: (areaId: string) => void;
  /** Called only with changed, valid bounds. */
  onDrop: (areaId: string, bounds: Bounds) => void;
}

/** Moves and resizes areas on the UI thread. React renders only at the start and the drop. */
export function useAreaDrag({
  mapViewport: { frame, liveViewport },
  areas,
  selectedAreaId,
  onDragStart,
  onDrop,
}: AreaDragOptions): AreaDragGesture & { preview: DragPreview } {
  const { floor } = frame;
  const playHapticTick = useSnapHaptics();
  const drag = useSharedValue<(DragTarget & { origin: Point }) | undefined>(undefined);
  const isActive = useSharedValue(false);
  const areaId = useSharedValue<string | undefined>(undefined);
  const bounds = useSharedValue<Bounds>({ x: 0, y: 0, w: 0, h: 0 });
  const isValid = useSharedValue(true);

  useEffect(() => areaId.set(undefined), [areaId, areas]);

  const cancelDrag = ({ area }: DragTarget): void => {
    'worklet';
    drag.set(undefined);
    isValid.set(isValidPlacement(floor, areas, area));
    bounds.set(withSpring({ ...area.bounds }, SPRING_BACK));
  };

  const gesture = Gesture.Pan()
    .withTestId('area-drag')
    .onBegin(({ x, y, numberOfPointers }) => {
      const target =
        numberOfPointers > 1
          ? undefined
          : findDragTarget(liveViewport.get(), areas, selectedAreaId, { x, y });
      drag.set(target && { ...target, origin: { x, y } });
      isActive.set(target !== undefined);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      // A second finger turns the drag into a zoom. `onUpdate` can miss it, because iOS follows
      // the midpoint of the fingers, which a pinch leaves in place.
      const target = drag.get();
      if (!target || numberOfTouches === 1) return;
      cancelDrag(target);
      isActive.set(false);
    })
    .onStart(() => {
      const target = drag.get();
      if (!target) return;
      bounds.set(target.area.bounds);
      isValid.set(isValidPlacement(floor, areas, target.area));
      scheduleOnRN(onDragStart, target.area.id);
    })
    .onUpdate(({ x, y }) => {
      const target = drag.get();
      if (!target) return;

      const { area, handle, origin } = target;
      const { scale } = liveViewport.get();
      const offsetFt = { x: (x - origin.x) / scale, y: (y - origin.y) / scale };
      const snappedBounds = dragBounds(floor, area.bounds, handle, offsetFt);
      areaId.set(area.id);
      if (areBoundsEqual(snappedBounds, bounds.get())) return;

      bounds.set(snappedBounds);
      isValid.set(isValidPlacement(floor, areas, { id: area.id, bounds: snappedBounds }));
      playHapticTick();
    })
    .onEnd((_event, isCompleted) => {
      const target = drag.get();
      if (!target) return;
      if (isCompleted && isValid.get() && !areBoundsEqual(bounds.get(), target.area.bounds)) {
        scheduleOnRN(onDrop, target.area.id, bounds.get());
      } else {
        cancelDrag(target);
      }
    })
    .onFinalize(() => drag.set(undefined));

  return { gesture, isActive, preview: { areaId, bounds, isValid } };
}
