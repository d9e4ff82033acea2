import { screen, waitFor } from 'expo-router/testing-library';

import { buildContainer, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { enterText, pressButton } from '@/testing/screenActions';

const unit = buildUnit();
const container = buildContainer(unit.id, { labelId: 'B-8' });
const records = [unit, container];

describe('containers in bulk', () => {
  const route = `/container/bulk?parentId=${unit.id}`;

  test('continues the numbering and offers the new labels', async () => {
    const app = await renderApp({ route, records });

    await enterText('How many', '2');
    await pressButton('Add 2 containers');

    await screen.findByText('2 labels on 1 page');
    const containers = app.store.getInventory().listChildren(unit.id, 'container');
    expect(containers.map(({ labelId }) => labelId)).toEqual(['B-8', 'B-9', 'B-10']);
  });

  test('warns of a Label ID in use', async () => {
    await renderApp({ route, records });

    await enterText('First Label ID', 'B-1');
    await enterText('How many', '20');

    expect(screen.getByText('1 Label ID is already in use')).toBeOnTheScreen();
  });

  test.each(['', '1.5', '1001'])('rejects the count %p', async (count) => {
    await renderApp({ route, records });

    await enterText('How many', count);
    await pressButton('Add containers');

    expect(await screen.findByText('Enter a whole number from 1 to 1,000.')).toBeOnTheScreen();
  });
});

describe('list entry', () => {
  const route = `/item/list?parentId=${container.id}`;

  test('adds one item per line', async () => {
    const app = await renderApp({ route, records });

    await enterText('Items, one per line', '3 x wine glass\n\n2x4 lumber');
    await pressButton('Add 2 items');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(app.store.getInventory().listChildren(container.id, 'item')).toMatchObject([
      { name: '2x4 lumber', quantity: 1 },
      { name: 'wine glass', quantity: 3 },
    ]);
  });

  test('names an invalid line and saves nothing', async () => {
    const app = await renderApp({ route, records });

    await enterText('Items, one per line', `Lamp\n${'a'.repeat(201)}`);
    await pressButton('Add 2 items');

    await screen.findByText('Line 2: Use at most 200 characters.');
    expect(app.store.getInventory().listRecords('item')).toEqual([]);
  });
});
