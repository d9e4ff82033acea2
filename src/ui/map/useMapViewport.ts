import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Floor } from '@/core/layout/floor';
import { needsRedraw } from '@/core/layout/planGeometry';
import {
  getInitialViewport,
  revealBounds,
  zoomViewport,
  type MapFrame,
  type Viewport,
} from '@/core/layout/viewport';
import type { Bounds } from '@/core/records';

import { useMeasuredSize } from './useMeasuredSize';

/** Leaves room for the wall captions, in points. */
export const MAP_PADDING = 26;

const IDENTITY_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };
const TRANSITION = { duration: 280, easing: Easing.out(Easing.cubic) };

export interface MapViewport {
  frame: MapFrame;
  /** Follows gestures and animations on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  /** The viewport that React last drew. Undefined until the view has been measured. */
  drawnViewport: Viewport | undefined;
  /** A worklet that ends a user's zoom or pan at `target`. */
  settleViewport: (target: Viewport) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Each new `focusedBounds` object is brought into view. */
export function useMapViewport(floor: Floor, focusedBounds: Bounds | undefined): MapViewport {
  const { widthFt, lengthFt, gridFt, doorSide } = floor;
  const { width, height, onLayout } = useMeasuredSize();
  const frame = useMemo(
    () => ({ floor: { widthFt, lengthFt, gridFt, doorSide }, width, height, padding: MAP_PADDING }),
    [widthFt, lengthFt, gridFt, doorSide, width, height],
  );
  const [drawnViewport, setDrawnViewport] = useState<Viewport>();
  const liveViewport = useSharedValue(IDENTITY_VIEWPORT);
  const requestedViewport = useSharedValue(IDENTITY_VIEWPORT);
  const isUserControlled = useSharedValue(false);

  const requestRedraw = useCallback(
    (viewport: Viewport) => {
      'worklet';
      requestedViewport.set(viewport);
      scheduleOnRN(setDrawnViewport, viewport);
    },
    [requestedViewport],
  );

  const animateViewport = useCallback(
    (target: Viewport) => {
      'worklet';
      liveViewport.set(
        withTiming({ ...target }, TRANSITION, (isFinished) => {
          if (isFinished) requestRedraw(target);
        }),
      );
    },
    [liveViewport, requestRedraw],
  );

  const settleViewport = useCallback(
    (target: Viewport) => {
      'worklet';
      isUserControlled.set(true);
      animateViewport(target);
    },
    [animateViewport, isUserControlled],
  );

  useAnimatedReaction(
    () => liveViewport.get(),
    (viewport) => {
      if (needsRedraw(frame, requestedViewport.get(), viewport)) requestRedraw(viewport);
    },
  );

  const appliedFrameRef = useRef(frame);
  useEffect(() => {
    if (frame.width === 0) return;
    const baseViewport = isUserControlled.get()
      ? zoomViewport(frame, liveViewport.get(), 1, { x: 0, y: 0 })
      : getInitialViewport(frame);
    const target = focusedBounds ? revealBounds(frame, baseViewport, focusedBounds) : baseViewport;
    if (frame === appliedFrameRef.current) {
      animateViewport(target);
    } else {
      appliedFrameRef.current = frame;
      requestRedraw(target);
      liveViewport.set(target);
    }
  }, [frame, focusedBounds, animateViewport, isUserControlled, liveViewport, requestRedraw]);

  return { frame, liveViewport, drawnViewport, settleViewport, onLayout };
}
