import { selectionAsync } from 'expo-haptics';
import { screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { measureMap, performMapGesture } from '@/testing/mapActions';
import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { enterText, failNextWrite, pressButton, pressControl } from '@/testing/screenActions';

jest.mock('expo-haptics');

const unit = buildUnit();
const camping = buildArea(unit.id, { name: 'Camping', bounds: { x: 0, y: 0, w: 4, h: 4 } });
const tools = buildArea(unit.id, { name: 'Tools', bounds: { x: 6, y: 0, w: 4, h: 4 } });
const container = buildContainer(camping.id);
const route = `/unit/${unit.id}/layout`;
const records = [unit, camping, tools, container];

async function openEditor(options = {}) {
  const app = await renderApp({ route, records, ...options });
  await measureMap();
  return app;
}

function dragOnMap([startX, startY], [endX, endY]) {
  return performMapGesture('area-drag', unit, [
    { x: startX, y: startY },
    { x: endX, y: endY },
  ]);
}

async function openCampingForm() {
  await pressButton(/^Choose an area/);
  await pressButton(/^Camping/);
  await pressButton('Edit Camping');
}

async function saveLayout({ store }) {
  await pressButton('Done');
  await waitFor(() => expect(screen).not.toHavePathname(route));
  return store.getInventory().listChildren(unit.id, 'area');
}

describe('dragging', () => {
  test('moves an area to the grid with a haptic tick', async () => {
    const app = await openEditor();

    await dragOnMap([2, 2], [3.2, 6.9]);

    expect(selectionAsync).toHaveBeenCalled();
    expect(await saveLayout(app)).toEqual([
      { ...camping, bounds: { x: 1, y: 5, w: 4, h: 4 } },
      tools,
    ]);
  });

  test('resizes the selected area by a corner', async () => {
    await openEditor();
    await performMapGesture('map-tap', unit, [{ x: 2, y: 2 }]);

    await dragOnMap([4, 4], [5, 7]);

    expect(screen.getByText('5 × 7 ft · snaps to 1 ft')).toBeOnTheScreen();
  });

  test('discards a drop onto another area', async () => {
    const app = await openEditor();

    await dragOnMap([2, 2], [7, 2]);

    expect(await saveLayout(app)).toEqual([camping, tools]);
  });

  test('Undo reverts only the last step', async () => {
    const app = await openEditor();
    await dragOnMap([2, 2], [2, 4]);
    await dragOnMap([2, 4], [2, 7]);

    await pressButton('Undo');

    expect(await saveLayout(app)).toMatchObject([{ bounds: { y: 2 } }, tools]);
  });

  test('Cancel asks before it discards a move', async () => {
    const app = await openEditor();
    await dragOnMap([2, 2], [2, 7]);

    await pressButton('Cancel');
    await app.pressDialogButton('Discard');

    expect(app.store.getInventory().getRecord(camping.id)).toEqual(camping);
  });

  test('keeps the draft for another attempt when the write fails', async () => {
    const app = await openEditor();
    await dragOnMap([2, 2], [2, 7]);
    failNextWrite();
    await pressButton('Done');
    await screen.findByText(/That wasn’t saved/);

    expect(await saveLayout(app)).toMatchObject([{ bounds: { y: 5 } }, tools]);
  });
});

describe('typing', () => {
  test('adds an area with a name, colour, position and size', async () => {
    const app = await openEditor();

    await pressButton('Add area');
    await enterText('Name', 'Books');
    await pressControl('radio', 'Teal');
    await enterText('Width', '2,5');
    await enterText('From the left', '7');
    await enterText('From the top', '6');
    await pressButton('Add');

    const [books] = await saveLayout(app);
    expect(books).toMatchObject({
      name: 'Books',
      color: '#0F9BB0',
      bounds: { x: 7, y: 6, w: 2.5, h: 4 },
    });
  });

  test.each([
    ['Width', '7', '“Camping” would overlap “Tools”.'],
    ['From the top', '8', '“Camping” would go through a wall.'],
    ['Length', '0.2', '“Camping” would be smaller than 1 sq ft.'],
  ])('refuses %s %s', async (label, text, message) => {
    await openEditor();
    await openCampingForm();

    await enterText(label, text);
    await pressButton('Apply');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test('says so when no floor is left for a new area', async () => {
  await openEditor({ records: [unit, { ...camping, bounds: { x: 0, y: 0, w: 10, h: 10 } }] });

  await pressButton('Add area');

  expect(await screen.findByText(/no free floor left/)).toBeOnTheScreen();
});

test('moves the contents of a deleted area to the unit when they are kept', async () => {
  const app = await openEditor();
  await openCampingForm();

  await pressButton('Delete area');
  await app.pressDialogButton('Keep the contents');

  expect(await saveLayout(app)).toEqual([tools]);
  expect(app.store.getInventory().getRecord(container.id).parentId).toBe(unit.id);
});

test('Fix layout moves an overlapping area to the nearest free floor', async () => {
  const overlapping = { ...tools, bounds: { x: 3, y: 0, w: 3, h: 3 } };
  const app = await openEditor({
    route: `/unit/${unit.id}`,
    records: [unit, camping, overlapping],
  });
  expect(screen.getByRole('radio', { name: 'Tools, Needs fixing' })).toBeOnTheScreen();

  await pressButton('Fix layout');

  expect(await saveLayout(app)).toEqual([
    camping,
    { ...tools, bounds: { x: 4, y: 0, w: 3, h: 3 } },
  ]);
});

test('shows a viewer no editor', async () => {
  await renderApp({ route, records, grants: [buildGrant(unit.id)] });

  expect(await screen.findByText('View only')).toBeOnTheScreen();
  expect(screen.queryByText('Add area')).toBeNull();
});
