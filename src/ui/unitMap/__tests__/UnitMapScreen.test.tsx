import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { measureMap, performMapGesture } from '@/testing/mapActions';
import { buildPhoto } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, pressButton, pressControl } from '@/testing/screenActions';

const sample = buildSampleInventory();
const { unit, camping, campingBox, lantern } = sample;
const photo = buildPhoto(lantern.id);

async function openMap(highlighted = unit, options = {}) {
  const route = `/unit/${unit.id}?highlightId=${highlighted.id}`;
  const app = await renderApp({ route, records: [...sample.records, photo], ...options });
  await measureMap();
  return app;
}

const getCampingArea = () => screen.getByRole('radio', { name: /^Camping/ });

test('tapping an area highlights it and lists its contents', async () => {
  await openMap();

  await performMapGesture('map-tap', unit, [{ x: 8, y: 7 }]);

  expect(getCampingArea()).toBeChecked();
  expect(await screen.findByText('Sleeping gear')).toBeOnTheScreen();
});

test('tapping free floor clears the highlight', async () => {
  await openMap(camping);

  await performMapGesture('map-tap', unit, [{ x: 5, y: 12 }]);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('%s can select an area on the map', async (_screenReader, eventName) => {
  await openMap();

  fireEvent(getCampingArea(), eventName);

  await waitFor(() => expect(getCampingArea()).toBeChecked());
});

test('expanding an area and a container in the list shows the items', async () => {
  await openMap();

  await pressButton(/^Camping/);
  await pressButton('Show the contents of B-14');

  expect(await screen.findByText('Compass')).toBeOnTheScreen();
  expect(getCampingArea()).toBeChecked();
});

test.each([campingBox, lantern, photo])(
  'highlighting a $type reveals it in its area',
  async (record) => {
    await openMap(record);

    expect(getCampingArea()).toBeChecked();
    expect(await screen.findByText('Camping lantern')).toBeOnTheScreen();
  },
);

test('highlighting an item without an area says that it is not on the map', async () => {
  await openMap(sample.unsortedFan);

  expect(await screen.findByText('Not on the map yet')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('adds an item to the selected area', async () => {
  await openMap(camping);

  await pressButton('Add item');

  expect(screen).toHavePathnameWithParams(`/item/new?parentId=${camping.id}`);
});

test('lists an item that was added while the map was covered', async () => {
  await openMap(camping);

  await pressButton('Add item');
  await enterText('Name', 'Camp stove');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Camp stove' })).toBeOnTheScreen();
  expect(getCampingArea()).toHaveAccessibleName('Camping, 6 items');
});

test('opens one form for a double tap on Add item', async () => {
  await openMap();
  const addButton = screen.getByRole('button', { name: 'Add item' });

  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await pressButton('Cancel');

  expect(screen).toHavePathname(`/unit/${unit.id}`);
});

test('counts the containers of an area that has no items', async () => {
  await openMap(unit, { records: [unit, camping, campingBox] });

  expect(getCampingArea()).toHaveAccessibleName('Camping, 1 container');
});

test('shows the total value of the unit', async () => {
  await openMap();

  expect(screen.getByText('Total value $939.00')).toBeOnTheScreen();
});

test('asks for an area before Scan to place when none is selected', async () => {
  await openMap();

  await pressButton('More actions');
  await pressButton(/^Scan to place/);
  await pressButton(/^Kitchen/);

  expect(screen).toHavePathname(`/area/${sample.kitchen.id}/scan`);
});

test('Select expands the areas when all are collapsed', async () => {
  await openMap(unit, { records: [unit, camping, campingBox] });

  await pressButton('More actions');
  await pressButton('Select');

  expect(await screen.findByRole('checkbox', { name: /B-14/ })).toBeOnTheScreen();
});

test('Select all under a tag filter deletes only the tagged items', async () => {
  const { store } = await openMap();
  await pressButton('More actions');
  await pressButton('Filter by tag');
  await pressControl('radio', 'fragile');

  await pressButton('More actions');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete');
  await screen.findByText('Deleted 3 items');

  expect(store.getInventory().getTotals(unit.id)).toMatchObject({
    containerCount: 7,
    itemCount: 13,
  });
});

test('an editor gets a menu with Edit unit and without History', async () => {
  await openMap(unit, { grants: [buildGrant(unit.id, { access: 'edit' })] });

  await pressButton('More actions');

  expect(await screen.findByText('Edit unit')).toBeOnTheScreen();
  expect(screen.queryByText('History')).toBeNull();
});

test('a viewer gets no edit control, and a menu without Export', async () => {
  const editControlName = /^(Add|Edit|Delete|Select|Export|History|Actions for|Scan|Rapid|Type)/;
  await openMap(camping, { grants: [buildGrant(unit.id)] });
  expect(screen.queryAllByRole('button', { name: editControlName })).toEqual([]);

  await pressButton('More actions');
  await screen.findByText('Filter by tag');

  expect(screen.queryAllByRole('button', { name: editControlName })).toEqual([]);
});

test.each([
  { access: 'owner', expectedCount: 3 },
  { access: 'view', expectedCount: 1 },
])('separates the non-empty menu groups for $access access', async ({ access, expectedCount }) => {
  await openMap(unit, { grants: [buildGrant(unit.id, { access })] });

  await pressButton('More actions');

  expect(await screen.findAllByTestId('menu-separator')).toHaveLength(expectedCount);
});
