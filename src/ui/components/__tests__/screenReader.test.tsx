import { screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, pressButton } from '@/testing/screenActions';

const { records, lantern } = buildSampleInventory();
const route = `/item/${lantern.id}`;

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());

test('announces a changed quantity, but not the initial one', async () => {
  await renderApp({ route, records });

  await pressButton('Increase quantity');

  await waitFor(() => expect(listAnnouncements()).toEqual(['3']));
});

test('announces the error of a field', async () => {
  await renderApp({ route: `${route}/edit`, records });
  await enterText('Name', '');

  await pressButton('Save');

  await waitFor(() => expect(listAnnouncements()).toEqual(['This can’t be empty.']));
});

test('announces a toast once, although its screen closes', async () => {
  await renderApp({ route, records });

  await pressButton('Delete item');
  await screen.findByRole('button', { name: 'Undo' });

  expect(listAnnouncements()).toEqual(['Deleted Camping lantern']);
});

test('moves the focus to the title of a sheet', async () => {
  await renderApp({ route, records });

  await pressButton('Move…');
  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());

  const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([element.props.children, eventType]).toEqual(['Move Camping lantern', 'focus']);
});

test('hides the screen behind a sheet until the sheet closes', async () => {
  await renderApp({ route, records });

  await pressButton('Move…');
  await screen.findByLabelText('Search locations');
  expect(screen.queryByRole('button', { name: 'Delete item' })).toBeNull();

  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Delete item' })).toBeOnTheScreen();
});
