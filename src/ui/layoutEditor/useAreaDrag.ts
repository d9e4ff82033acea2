import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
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

const MIN_DRAG_DISTANCE = 4;
/** On a fine grid an area snaps on every frame, which would feel like a vibration. */
const MIN_HAPTIC_INTERVAL_MS = 50;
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

function playHapticTick(): void {
  void selectionAsync();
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
  const drag = useSharedValue<(DragTarget & { origin: Point }) | undefined>(undefined);
  const isActive = useSharedValue(false);
  const lastHapticTime = useSharedValue(0);
  const areaId = useSharedValue<string | undefined>(undefined);
  const bounds = useSharedValue<Bounds>({ x: 0, y: 0, w: 0, h: 0 });
  const isValid = useSharedValue(true);

  useEffect(() => areaId.set(undefined), [areaId, areas]);

  const gesture = useMemo(() => {
    const cancelDrag = ({ area }: DragTarget): void => {
      'worklet';
      drag.set(undefined);
      isValid.set(true);
      bounds.set(withSpring({ ...area.bounds }, SPRING_BACK));
    };

    return Gesture.Pan()
      .withTestId('area-drag')
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(({ x, y }) => {
        const target = findDragTarget(liveViewport.get(), areas, selectedAreaId, { x, y });
        drag.set(target && { ...target, origin: { x, y } });
        isActive.set(target !== undefined);
      })
      .onStart(({ numberOfPointers }) => {
        const target = drag.get();
        if (!target) return;
        bounds.set({ ...target.area.bounds });
        areaId.set(target.area.id);
        if (numberOfPointers === 1) scheduleOnRN(onDragStart, target.area.id);
      })
      .onUpdate(({ x, y, numberOfPointers }) => {
        const target = drag.get();
        if (!target) return;
        if (numberOfPointers > 1) {
          // A second finger turns the drag into a zoom.
          cancelDrag(target);
          isActive.set(false);
          return;
        }

        const { area, handle, origin } = target;
        const { scale } = liveViewport.get();
        const offsetFt = { x: (x - origin.x) / scale, y: (y - origin.y) / scale };
        const snappedBounds = dragBounds(floor, area.bounds, handle, offsetFt);
        areaId.set(area.id);
        if (areBoundsEqual(snappedBounds, bounds.get())) return;

        bounds.set(snappedBounds);
        isValid.set(isValidPlacement(floor, areas, { id: area.id, bounds: snappedBounds }));
        if (Date.now() - lastHapticTime.get() >= MIN_HAPTIC_INTERVAL_MS) {
          lastHapticTime.set(Date.now());
          scheduleOnRN(playHapticTick);
        }
      })
      .onEnd((_event, isCompleted) => {
        const target = drag.get();
        if (!target) return;
        const dropped = { id: target.area.id, bounds: { ...bounds.get() } };
        const hasChanged = !areBoundsEqual(dropped.bounds, target.area.bounds);
        if (isCompleted && hasChanged && isValidPlacement(floor, areas, dropped)) {
          scheduleOnRN(onDrop, dropped.id, dropped.bounds);
        } else {
          cancelDrag(target);
        }
      });
  }, [
    floor,
    liveViewport,
    areas,
    selectedAreaId,
    onDragStart,
    onDrop,
    drag,
    isActive,
    lastHapticTime,
    areaId,
    bounds,
    isValid,
  ]);

  return { gesture, isActive, preview: { areaId, bounds, isValid } };
}
