import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildPhoto } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, failNextWrite, pressButton, pressControl } from '@/testing/screenActions';

const sample = buildSampleInventory();
const { lantern, records } = sample;
const detailRoute = `/item/${lantern.id}`;
const editorRoute = `${detailRoute}/edit`;

const getLantern = (app) => app.store.getInventory().getRecord(lantern.id);

describe('item detail', () => {
  test('shows the location, directions, notes and value', async () => {
    await renderApp({ route: detailRoute, records });

    expect(await screen.findByText('Stored in Unit 214')).toBeOnTheScreen();
    expect(screen.getByText('Right wall, 6 ft from the door, top of stack')).toBeOnTheScreen();
    expect(screen.getByText(lantern.notes)).toBeOnTheScreen();
    expect(screen.getByText('$35.00 each · $70.00 in all')).toBeOnTheScreen();
  });

  test('goes back to the tabs after a deep link', async () => {
    await renderApp({ route: detailRoute, records });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Units', selected: true })).toBeOnTheScreen();
  });

  test('saves each step of the quantity', async () => {
    const app = await renderApp({ route: detailRoute, records });

    await pressButton('Increase quantity');
    await pressButton('Increase quantity');

    await waitFor(() => expect(getLantern(app).quantity).toBe(4));
  });

  test('moves part of the quantity into a new item', async () => {
    const app = await renderApp({ route: `/item/${sample.wineGlass.id}`, records });

    await pressButton('More actions');
    await pressButton('Move some…');
    await enterText('How many?', '3');
    await pressButton('Choose location');
    await pressControl('radio', 'H-1');
    await screen.findByText('Moved 3 × Wine glass to H-1');

    const inventory = app.store.getInventory();
    expect(inventory.getRecord(sample.wineGlass.id).quantity).toBe(5);
    expect(inventory.listChildren(sample.holidayBox.id, 'item')).toContainEqual(
      expect.objectContaining({ name: 'Wine glass', quantity: 3 }),
    );
  });

  test('offers Undo after a delete, and again if that write fails', async () => {
    const app = await renderApp({ route: detailRoute, records });

    await pressButton('Delete item');
    await screen.findByText('Deleted Camping lantern');
    expect(getLantern(app)).toBeUndefined();

    failNextWrite();
    await pressButton('Undo');
    await pressButton('Retry');
    await waitFor(() => expect(getLantern(app)).toMatchObject(lantern));
  });

  test('links to Plans when Undo would exceed the photo limit', async () => {
    const photos = Array.from({ length: 50 }, () => buildPhoto(sample.tent.id));
    await renderApp({
      route: detailRoute,
      records: [...records, ...photos, buildPhoto(lantern.id)],
    });
    await pressButton('Delete item');

    await pressButton('Undo');
    await pressButton('See plans');

    expect(screen).toHavePathnameWithParams('/plans?limit=photoCount');
  });

  test('limits a gallery selection to the photos that the plan has room for', async () => {
    const photos = Array.from({ length: 48 }, () => buildPhoto(sample.tent.id));
    const app = await renderApp({ route: detailRoute, records: [...records, ...photos] });

    await pressButton('Add photo');
    await pressButton('Choose from gallery');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(app.services.imagePicker.pickImages).toHaveBeenCalledWith('gallery', 2);
  });

  test('shows a viewer no edit control', async () => {
    await renderApp({ route: detailRoute, records, grants: [buildGrant(sample.unit.id)] });
    await screen.findByText('View only');

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Open container B-14',
      'Show on map',
    ]);
  });

  test('explains a link to a deleted item', async () => {
    await renderApp({ route: '/item/unknown-id', records });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('item editor', () => {
  test.each(['-1', '1.5', ''])('rejects the quantity %j at the field', async (quantity) => {
    const app = await renderApp({ route: editorRoute, records });

    await enterText('Quantity', quantity);
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 0 to 1,000,000.')).toBeOnTheScreen();
    expect(getLantern(app).quantity).toBe(2);
  });

  test('rejects a value that is not an amount', async () => {
    await renderApp({ route: editorRoute, records });

    await enterText('Value per piece', 'a lot');
    await pressButton('Save');

    expect(await screen.findByText(/Enter an amount such as 25 or 19.99/)).toBeOnTheScreen();
  });

  test('saves a suggested tag and the tag that is still being typed', async () => {
    const app = await renderApp({ route: `/item/${sample.hammer.id}/edit`, records });

    await pressButton('Add tag outdoor');
    await enterText('Tags', 'heavy');
    await pressButton('Save');

    await waitFor(() =>
      expect(app.store.getInventory().getRecord(sample.hammer.id).tags).toEqual([
        'outdoor',
        'heavy',
      ]),
    );
  });

  test('keeps a change that arrived while the form was open', async () => {
    const app = await renderApp({ route: editorRoute, records });
    await enterText('Value per piece', '7,5');
    await act(() => app.repositories.items.updateItem(lantern, { notes: 'From another phone' }));

    await pressButton('Save');

    await waitFor(() =>
      expect(getLantern(app)).toMatchObject({ valueCents: 750, notes: 'From another phone' }),
    );
  });

  test('shows a viewer no form', async () => {
    await renderApp({ route: editorRoute, records, grants: [buildGrant(sample.unit.id)] });

    expect(await screen.findByText('View only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
