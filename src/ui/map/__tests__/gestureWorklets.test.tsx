import { screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';

const LIBRARY_WORKLET_NAMES = ['scheduleOnRN', 'withSpring', 'withTiming'];

/**
 * The functions that `worklet` captures, at any depth, and that are not worklets. Calling one on
 * the UI thread crashes a phone, while Jest and the browser have a single thread and allow it.
 */
function listNonWorklets(worklet, name) {
  if (typeof worklet !== 'function' || LIBRARY_WORKLET_NAMES.includes(name)) return [];
  if (worklet.__workletHash === undefined) return [name];
  return Object.entries(worklet.__closure).flatMap(([key, value]) => listNonWorklets(value, key));
}

test.each([
  ['map-pan', ['setDrawnViewport']],
  ['map-pinch', ['setDrawnViewport']],
  ['area-drag', ['onDragStart', 'onDrop', 'selectionAsync']],
])('%s captures only worklets and the functions it schedules', async (testId, scheduledNames) => {
  const unit = buildUnit();
  await renderApp({ route: `/unit/${unit.id}/layout`, records: [unit] });
  await screen.findByTestId('map-canvas');

  const callbacks = Object.entries(getByGestureTestId(testId).handlers);
  const names = callbacks.flatMap(([name, callback]) => listNonWorklets(callback, name));

  expect(new Set(names)).toEqual(new Set(scheduledNames));
});
