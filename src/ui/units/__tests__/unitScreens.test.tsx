import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { createTestServices } from '@/testing/createTestServices';
import { measureMap } from '@/testing/mapActions';
import { createOfflineApi } from '@/testing/offlineApi';
import { buildArea, buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { enterText, failNextWrite, pressButton, pressControl } from '@/testing/screenActions';

const unit = buildUnit();
const area = buildArea(unit.id, { bounds: { x: 5, y: 5, w: 5, h: 5 } });
const records = [unit, area, buildItem(area.id)];
const editRoute = `/unit/${unit.id}/edit`;

const readRecord = (app, { id }) => app.store.getInventory().getRecord(id);
const waitForUnitsList = () => waitFor(() => expect(screen).toHavePathname('/'));

describe('Units list', () => {
  test('offers Import while there is no unit', async () => {
    await renderApp();
    await screen.findByText('Create your first unit.');

    await pressButton('Import from a file');

    expect(screen).toHavePathname('/import');
  });

  test('says that units may arrive during the first sync', async () => {
    const neverResolve = () => new Promise<never>(() => {});
    const api = createOfflineApi({ getAccount: neverResolve, pullChanges: neverResolve });

    await renderApp({ signedIn: true, services: createTestServices(api) });

    expect(await screen.findByText(/^Getting your inventory…/)).toBeOnTheScreen();
  });

  test('shows the size, item count and floor use of a unit', async () => {
    await renderApp({ records });

    expect(await screen.findByText('10 × 10 ft · 1 item')).toBeOnTheScreen();
    expect(screen.getByText('25% of the floor used')).toBeOnTheScreen();
  });

  test('lists the five newest items', async () => {
    const items = [3, 1, 6, 2, 5, 4].map((day) =>
      buildItem(unit.id, { name: `Item ${day}`, createdAt: `2027-01-0${day}T00:00:00.000Z` }),
    );
    await renderApp({ records: [unit, ...items] });

    const names = await screen.findAllByText(/^Item \d$/);

    expect(names).toHaveLength(5);
    [6, 5, 4, 3, 2].forEach((day, index) => expect(names[index]).toHaveTextContent(`Item ${day}`));
  });

  test('opens Plans from Add unit at the limit', async () => {
    await renderApp({ records });

    await pressButton('Add unit');

    expect(screen).toHavePathnameWithParams('/plans?limit=unitCount');
  });

  test('marks a shared unit and does not count it toward the limit', async () => {
    await renderApp({ records, grants: [buildGrant(unit.id)] });
    await screen.findByText('Shared · view only');

    await pressButton('Add unit');

    expect(screen).toHavePathname('/unit/new');
  });

  test('marks a unit that the server rejected for the plan limit', async () => {
    const { store } = await renderApp({ records });

    await act(() =>
      store.commit((transaction) =>
        transaction.setEntry({ ...transaction.getEntry(unit.id), rejectionReason: 'plan_limit' }),
      ),
    );

    expect(await screen.findByText('On this phone only')).toBeOnTheScreen();
  });
});

describe('unit editor', () => {
  test('creates a unit from a common size and opens its empty map', async () => {
    const app = await renderApp({ route: '/unit/new' });

    await enterText('Name', 'Garage');
    await pressControl('radio', '10 × 20');
    await pressControl('radio', 'Left');
    await pressButton('Save');
    await measureMap();

    expect(screen.getByText('No areas yet')).toBeOnTheScreen();
    expect(app.store.getInventory().listUnits()).toMatchObject([
      { name: 'Garage', widthFt: 10, lengthFt: 20, gridFt: 1, doorSide: 'left' },
    ]);
  });

  test.each([
    ['Width', '0', 'Enter a number from 1 to 200 ft.'],
    ['Width', '201', 'Enter a number from 1 to 200 ft.'],
    ['Grid spacing', '', 'Enter a number from 0.5 to 10 ft.'],
  ])('refuses %s "%s" at the field', async (label, text, message) => {
    const app = await renderApp({ route: editRoute, records });

    await enterText(label, text);
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(readRecord(app, unit)).toEqual(unit);
  });

  test('changes no size when a form in metres is saved', async () => {
    const smallUnit = { ...unit, widthFt: 1, lengthFt: 7.3, gridFt: 0.5 };
    const preferences = { lengthUnit: 'metres' };
    const app = await renderApp({ route: editRoute, records: [smallUnit], preferences });

    await enterText('Name', 'Locker');
    await pressButton('Save');
    await waitForUnitsList();

    expect(readRecord(app, unit)).toEqual({ ...smallUnit, name: 'Locker' });
  });

  test('keeps the input when the write fails', async () => {
    await renderApp({ route: editRoute, records });
    await enterText('Name', 'Garage');
    failNextWrite();

    await pressButton('Save');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Garage')).toBeOnTheScreen();
  });

  test('restores a deleted unit with Undo', async () => {
    const app = await renderApp({ route: editRoute, records });
    await pressButton('Delete unit');
    await app.pressDialogButton('Delete everything');
    await screen.findByText('Create your first unit.');

    await pressButton('Undo');

    expect(await screen.findByText('10 × 10 ft · 1 item')).toBeOnTheScreen();
  });

  test('offers an editor no way to delete the unit', async () => {
    await renderApp({
      route: editRoute,
      records,
      grants: [buildGrant(unit.id, { access: 'edit' })],
    });
    await screen.findByLabelText('Width');

    expect(screen.queryByText('Delete unit')).toBeNull();
  });
});

describe('Resize preview', () => {
  test('saves the scaled areas and the refined grid', async () => {
    const app = await renderApp({ route: editRoute, records });
    await pressControl('radio', '5 × 5');
    await pressButton('Save');
    await screen.findByText(/The grid becomes 0.5 ft/);

    await pressButton('Save');
    await waitForUnitsList();

    expect(readRecord(app, unit)).toMatchObject({ widthFt: 5, lengthFt: 5, gridFt: 0.5 });
    expect(readRecord(app, area)).toEqual({ ...area, bounds: { x: 2.5, y: 2.5, w: 2.5, h: 2.5 } });
  });

  test('names an area that would be too small and disables Save', async () => {
    await renderApp({ route: editRoute, records });

    await enterText('Width', '1');
    await pressButton('Save');

    expect(await screen.findByText('“Camping” would be smaller than 1 sq ft.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
