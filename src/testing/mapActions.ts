import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Floor, Point } from '@/core/layout/floor';
import { getInitialViewport, toScreenBounds } from '@/core/layout/viewport';
import { MAP_PADDING } from '@/ui/map/useMapViewport';

const CANVAS_SIZE = { width: 390, height: 500 };

/** Reports the sizes that the map waits for, since Jest computes no layout. */
export async function measureMap() {
  await screen.findAllByTestId(/^map-(layout|canvas)$/);
  for (const testId of ['map-layout', 'map-canvas']) {
    const view = screen.queryByTestId(testId);
    if (view) fireEvent(view, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  }
  await screen.findByText('Door');
}

/** Performs a gesture through `pointsFt`, on a map that has not been zoomed. */
export async function performMapGesture(
  testId: 'map-tap' | 'area-drag',
  floor: Floor,
  pointsFt: Point[],
) {
  const viewport = getInitialViewport({ floor, ...CANVAS_SIZE, padding: MAP_PADDING });
  const events = pointsFt.map((point) => toScreenBounds(viewport, { ...point, w: 0, h: 0 }));
  await act(async () => {
    // The first position both begins and activates the gesture.
    fireGestureHandler(getByGestureTestId(testId), [events[0]!, ...events]);
    await jest.advanceTimersByTimeAsync(1000);
  });
}
