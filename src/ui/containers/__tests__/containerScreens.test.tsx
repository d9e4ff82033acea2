import { screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildItem } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleGarage, buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, pressButton, pressControl } from '@/testing/screenActions';

const sample = buildSampleInventory();
const { campingBox, records } = sample;
const route = `/container/${campingBox.id}`;

const countItems = (app, parent) => app.store.getInventory().listChildren(parent.id, 'item').length;

describe('container editor', () => {
  test('suggests the next Label ID and opens the saved container', async () => {
    const app = await renderApp({
      route: `/container/new?parentId=${sample.furniture.id}`,
      records: [sample.unit, sample.furniture, sample.unplacedBox],
    });

    await pressControl('radio', 'Bottom');
    await pressButton('Save');
    await screen.findByText('Nothing listed yet');

    expect(app.store.getInventory().listChildren(sample.furniture.id, 'container')).toMatchObject([
      { labelId: 'B-16', stackPosition: 'bottom' },
    ]);
  });

  test('warns about the Label ID of another container, but not about its own', async () => {
    await renderApp({ route: `${route}/edit`, records });
    await screen.findByDisplayValue('B-14');
    expect(screen.queryByText(/is already in/)).toBeNull();

    await enterText('Label ID', 'k7');

    expect(await screen.findByText(/K-7 is already in Unit 214 › Kitchen/)).toBeOnTheScreen();
  });

  test('requires a Label ID', async () => {
    await renderApp({ route: `${route}/edit`, records });

    await enterText('Label ID', ' ');
    await pressButton('Save');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });
});

describe('container detail', () => {
  test('filters the contents and their total by tag', async () => {
    await renderApp({ route: `/container/${sample.kitchenBox.id}`, records });
    await screen.findByText('2 items · $120.00');

    await pressControl('radio', 'fragile');

    expect(await screen.findByText('1 item')).toBeOnTheScreen();
    expect(screen.queryByText('Dutch oven')).toBeNull();
  });

  test('mounts only the rows in view of 10,000 items', async () => {
    const items = Array.from({ length: 10_000 }, (_, index) =>
      buildItem(campingBox.id, { name: `Bolt ${index}` }),
    );
    await renderApp({ route, records: [...records, ...items] });

    expect((await screen.findAllByTestId('record-row')).length).toBeLessThan(50);
  });

  test('moves the contents up a level on "Keep the contents"', async () => {
    const app = await renderApp({ route, records });

    await pressButton('Delete container');
    expect(await app.findDialog()).toMatchObject({
      title: 'Delete B-14?',
      message: 'Inside: 4 items. If you keep the contents, they move to Camping.',
    });
    await app.pressDialogButton('Keep the contents');

    await waitFor(() => expect(countItems(app, sample.camping)).toBe(4));
  });

  test('restores the contents on Undo after "Delete everything"', async () => {
    const app = await renderApp({ route, records });

    await pressButton('Delete container');
    await app.pressDialogButton('Delete everything');
    await screen.findByText('Deleted B-14');
    expect(app.store.getInventory().getRecord(sample.lantern.id)).toBeUndefined();

    await pressButton('Undo');
    await waitFor(() => expect(countItems(app, campingBox)).toBe(4));
  });

  test('shows a viewer the contents and no edit control', async () => {
    await renderApp({ route, records, grants: [buildGrant(sample.unit.id)] });

    expect(await screen.findByText('Camping lantern')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', { name: /^(Add|Delete|Edit|More|Move|Select)/ }),
    ).toHaveLength(0);
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('move destinations', () => {
  const garageSample = buildSampleGarage();

  async function searchGarageDestinations(grants) {
    await renderApp({ route, records: [...records, ...garageSample.records], grants });
    await pressButton('Move…');
    await enterText('Search locations', 'workbench');
  }

  test('include another unit of the owner', async () => {
    await searchGarageDestinations([]);

    expect(await screen.findByRole('radio', { name: 'Workbench' })).toBeOnTheScreen();
  });

  test('exclude a view-only unit', async () => {
    await searchGarageDestinations([buildGrant(garageSample.garage.id)]);

    expect(await screen.findByText('No location found')).toBeOnTheScreen();
  });

  test('exclude every other unit for an editor', async () => {
    await searchGarageDestinations([buildGrant(sample.unit.id, { access: 'edit' })]);

    expect(await screen.findByText('No location found')).toBeOnTheScreen();
  });
});
