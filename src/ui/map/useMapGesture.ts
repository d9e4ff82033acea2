import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { PlacedArea } from '@/core/layout/floor';
import { findAreaAtPoint } from '@/core/layout/hitTesting';
import { panViewport, zoomViewport } from '@/core/layout/viewport';

import type { MapViewport } from './useMapViewport';

/** A released pan travels as far as its velocity would take it in this time. */
const FLING_DURATION_SECONDS = 0.12;
const MAX_TAP_DISTANCE = 10;

export interface AreaDragGesture {
  gesture: PanGesture;
  /** True while the touch belongs to an area, so the map must not pan. */
  isActive: SharedValue<boolean>;
}

interface MapGestureOptions {
  mapViewport: MapViewport;
  areas: readonly PlacedArea[];
  onSelectArea: (areaId: string | undefined) => void;
  areaDrag?: AreaDragGesture;
}

/** Tapping selects, pinching zooms and dragging pans. */
export function useMapGesture({
  mapViewport: { frame, liveViewport, settleViewport },
  areas,
  onSelectArea,
  areaDrag,
}: MapGestureOptions): ComposedGesture {
  const { gesture: dragGesture, isActive: isDraggingArea } = areaDrag ?? {};
  return useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onStart((event) => onSelectArea(findAreaAtPoint(liveViewport.get(), areas, event)?.id));

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        if (isDraggingArea?.get()) return;
        liveViewport.set(panViewport(frame, liveViewport.get(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isDraggingArea?.get()) return;
        const x = velocityX * FLING_DURATION_SECONDS;
        const y = velocityY * FLING_DURATION_SECONDS;
        settleViewport(panViewport(frame, liveViewport.get(), { x, y }));
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX: x, focalY: y }) => {
        liveViewport.set(zoomViewport(frame, liveViewport.get(), scaleChange, { x, y }));
      })
      .onEnd(() => settleViewport(liveViewport.get()));

    const movements = dragGesture ? [pan, pinch, dragGesture] : [pan, pinch];
    return Gesture.Race(tap, Gesture.Simultaneous(...movements));
  }, [frame, liveViewport, settleViewport, areas, onSelectArea, dragGesture, isDraggingArea]);
}
