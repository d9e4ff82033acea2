import { screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildArea, buildContainer, buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { enterText, pressButton, pressControl } from '@/testing/screenActions';

const unit = buildUnit();
const area = buildArea(unit.id, { name: 'Camping' });
const box = buildContainer(unit.id, { labelId: 'B-1' });
const fan = buildItem(unit.id, { name: 'Fan' });
const lamp = buildItem(unit.id, { name: 'Lamp', tags: ['fragile'] });
const records = [unit, area, box, fan, lamp];

function readField(app, field, storedRecords) {
  return storedRecords.map(({ id }) => app.store.getInventory().getRecord(id)?.[field]);
}

test('names the next step when nothing is unsorted', async () => {
  await renderApp({ route: '/unsorted', records: [unit] });

  await pressButton('Add item');

  expect(screen).toHavePathname('/item/new');
});

test('lists Box 2 before Box 10', async () => {
  const boxes = ['Box 10', 'Box 2'].map((labelId) => buildContainer(unit.id, { labelId }));
  await renderApp({ route: '/unsorted', records: [unit, ...boxes] });

  const labels = await screen.findAllByText(/^Box/);

  expect(labels.map((label) => label.props.children)).toEqual(['Box 2', 'Box 10']);
});

describe('Scan to place', () => {
  test('opens for the chosen area', async () => {
    await renderApp({ route: '/unsorted', records });

    await pressButton(/^Scan to place/);
    await pressButton(/^Camping/);

    expect(screen).toHavePathname(`/area/${area.id}/scan`);
  });

  test.each([
    ['without an area', { records: [unit, box, fan] }],
    ['without an unplaced container', { records: [unit, area, fan] }],
    ['to a viewer', { records, grants: [buildGrant(unit.id)] }],
  ])('is not offered %s', async (_condition, seed) => {
    await renderApp({ route: '/unsorted', ...seed });
    await screen.findByText('Fan');

    expect(screen.queryByText('Scan to place')).toBeNull();
  });
});

describe('multi-select', () => {
  async function selectAll(options = {}) {
    const app = await renderApp({ route: '/unsorted', records, ...options });
    await pressButton('Select');
    await pressButton('Select all');
    return app;
  }

  test('moves items and containers with one Undo', async () => {
    const app = await selectAll();

    await pressButton('Move');
    await pressControl('radio', 'Camping');
    await screen.findByText('Moved 1 container, 2 items to Camping');
    expect(readField(app, 'parentId', [box, fan, lamp])).toEqual([area.id, area.id, area.id]);

    await pressButton('Undo');
    await screen.findByText('Undone');
    expect(readField(app, 'parentId', [box, fan, lamp])).toEqual([unit.id, unit.id, unit.id]);
  });

  test('tags items with one Undo that keeps their earlier tags', async () => {
    const app = await selectAll();

    await pressButton('Tag');
    await pressButton('Add tag fragile');
    await pressButton('Apply tags');
    await screen.findByText('Tagged 2 items');
    expect(readField(app, 'tags', [fan, lamp])).toEqual([['fragile'], ['fragile']]);

    await pressButton('Undo');
    await waitFor(() => expect(readField(app, 'tags', [fan, lamp])).toEqual([[], ['fragile']]));
  });

  test('prints labels for the selected containers', async () => {
    await selectAll();

    await pressButton('Labels');

    expect(screen).toHavePathnameWithParams(`/labels?recordIds=${box.id}`);
  });

  test('starts with a long press on a row', async () => {
    const app = await renderApp({ route: '/unsorted', records });

    await app.user.longPress(await screen.findByRole('button', { name: 'Fan' }));

    expect(await screen.findByRole('checkbox', { name: 'Fan' })).toBeChecked();
  });

  test('leaves out the records of a view-only unit', async () => {
    const sharedUnit = buildUnit({ name: 'Attic' });
    const sharedItem = buildItem(sharedUnit.id, { name: 'Sled' });

    await selectAll({
      records: [...records, sharedUnit, sharedItem],
      grants: [buildGrant(sharedUnit.id)],
    });

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Sled' })).toBeNull();
  });
});

describe('To name', () => {
  const unnamedItems = [1, 2, 3].map((day) =>
    buildItem(box.id, { name: '', createdAt: `2027-01-0${day}T12:00:00.000Z` }),
  );

  test('steps through the unnamed items, which keep their container', async () => {
    const app = await renderApp({ route: '/unsorted', records: [...records, ...unnamedItems] });
    await pressButton('3 items to name');

    await enterText('Name', 'Kettle');
    await pressButton('Save, next');
    await screen.findByText('2 of 3');
    await pressButton('Skip');
    await enterText('Name', 'Toaster');
    await pressButton('Save, next');
    await screen.findByText(/You skipped 1 item/);

    expect(readField(app, 'name', unnamedItems)).toEqual(['Kettle', '', 'Toaster']);
    expect(readField(app, 'parentId', unnamedItems)).toEqual([box.id, box.id, box.id]);
  });

  test('does not carry a name over to the next item', async () => {
    await renderApp({ route: '/item/unnamed', records: [...records, ...unnamedItems] });

    await enterText('Name', 'Kettle');
    await pressButton('Save, next');
    await screen.findByText('2 of 3');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
