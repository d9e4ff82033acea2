import { act, screen } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildItem } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleGarage, buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, pressButton, pressControl } from '@/testing/screenActions';

const sample = buildSampleInventory();
const records = [...sample.records, ...buildSampleGarage().records];

async function searchFor(query, options = {}) {
  const app = await renderApp({ route: '/search', records, ...options });
  await enterText('Search your inventory', query);
  return app;
}

function listMarkedTexts() {
  return screen.getAllByTestId('highlight').map((element) => element.props.children);
}

test('marks the matches in all units, best first', async () => {
  await searchFor('lan');

  await screen.findByText('4 items');
  expect(listMarkedTexts()).toEqual(['LAN', 'lan', 'Lan', 'lan']);
});

test('shows the part of the notes that matches despite a typo', async () => {
  await searchFor('pockte');

  await screen.findByText('1 close match');
  expect(screen.getByText('…in the side pocket.')).toBeOnTheScreen();
});

test('opens the map at the result', async () => {
  await searchFor('compass');

  await pressButton(/Compass/);

  expect(screen).toHavePathname(`/unit/${sample.unit.id}`);
  expect(screen.getSearchParams().highlightId).toBe(sample.compass.id);
});

test('opens an unsorted item itself', async () => {
  await searchFor('desk fan');

  await pressButton(/Desk fan/);

  expect(screen).toHavePathname(`/item/${sample.unsortedFan.id}`);
});

test('offers all units when one unit has no match', async () => {
  await searchFor('cables', { route: `/unit/${sample.unit.id}/search` });

  await pressButton('Search all units');

  expect(await screen.findByText('LAN cables')).toBeOnTheScreen();
});

test('changes the searched unit', async () => {
  await searchFor('lan', { route: `/unit/${sample.unit.id}/search` });
  await screen.findByText('3 items');

  await pressButton('Change unit');
  await pressButton('Mom’s garage');

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
});

test('narrows the results to a tag', async () => {
  await searchFor('lan');

  await pressControl('radio', 'fragile');

  expect(await screen.findByText('2 items')).toBeOnTheScreen();
});

test('updates the results after an edit', async () => {
  const app = await searchFor('sextant');
  await screen.findByText('Nothing found');

  await act(() => app.repositories.items.updateItem(sample.compass, { name: 'Sextant' }));

  expect(await screen.findByText('Sextant')).toBeOnTheScreen();
});

test('selects all results, also those past the first page', async () => {
  const bolts = Array.from({ length: 250 }, () => buildItem(sample.toolBox.id, { name: 'Bolt' }));
  await searchFor('bolt', { records: [...records, ...bolts] });

  await pressButton('Select');
  await pressButton('Select all');

  expect(screen.getByText('250 selected')).toBeOnTheScreen();
});

test('offers a viewer no selection', async () => {
  await searchFor('compass', { grants: [buildGrant(sample.unit.id)] });

  await screen.findByText('1 item');
  expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
});
