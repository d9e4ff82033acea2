import { act, fireEvent, screen } from '@testing-library/react-native';

import { createArchive, records as backupRecords } from '@/services/backup/__tests__/backupHelpers';
import { buildGrant } from '@/testing/createTestRepositories';
import { buildContainer, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';

const unit = buildUnit();
const container = buildContainer(unit.id, { labelId: 'B-1' });

async function renderImport(content, { isBackup = false, ...options } = {}) {
  const app = await renderApp({ route: '/import', records: [unit, container], ...options });
  const bytes = Buffer.from(content);
  const document = { name: 'boxes.csv', byteCount: bytes.length, readBytes: async () => bytes };
  app.services.documentPicker.pickDocument.mockResolvedValue(document);

  const pressControl = async (role, name) =>
    app.user.press(await screen.findByRole(role, { name }));
  if (isBackup) await pressControl('radio', /Stowmap backup/);
  await pressControl('button', 'Choose file');
  return { ...app, pressControl, listItems: () => app.store.getInventory().listRecords('item') };
}

describe('CSV', () => {
  test('flags a row without a name and imports the ticked rows', async () => {
    const app = await renderImport('Name,Qty\nLamp,2\n,5\nRug,1');
    await app.pressControl('button', 'Preview');
    expect(await screen.findByText('Line 3: No item name')).toBeOnTheScreen();

    await app.pressControl('checkbox', /Rug/);
    await app.pressControl('button', 'Import 1 item');

    expect(await screen.findByText('Added 1 item.')).toBeOnTheScreen();
    expect(app.listItems()).toMatchObject([{ name: 'Lamp', quantity: 2, parentId: unit.id }]);
  });

  test('asks for the name column of a file without a header', async () => {
    const app = await renderImport('Lamp,2\nRug,1');
    expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();

    await app.pressControl('button', /Column 1/);
    await app.pressControl('radio', 'Item name');
    await app.pressControl('button', 'Preview');

    expect(await screen.findByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  });

  test('adds the unmatched columns to the notes on request', async () => {
    const app = await renderImport('Name,Brand\nLamp,Ikea');

    await app.pressControl('switch', /Add the other columns to the notes/);
    expect(screen.getByText('Added to notes')).toBeOnTheScreen();
    await app.pressControl('button', 'Preview');

    expect(await screen.findByText('Brand: Ikea')).toBeOnTheScreen();
  });

  test('leads back to the columns when every row is rejected', async () => {
    const app = await renderImport('Name,Qty\nLamp,tall');
    await app.pressControl('button', 'Preview');

    await app.pressControl('button', 'Check the columns');

    expect(await screen.findByText('Match columns')).toBeOnTheScreen();
  });

  test('imports once on a double tap', async () => {
    const app = await renderImport('Name\nLamp');
    await app.pressControl('button', 'Preview');
    const button = await screen.findByRole('button', { name: 'Import 1 item' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Import finished');
    expect(app.listItems()).toHaveLength(1);
  });

  test('offers the existing container of the same Label ID', async () => {
    const app = await renderImport('Name,Box\nLamp,B-1');
    await app.pressControl('button', 'Preview');

    await app.pressControl('switch', /Put these in my existing containers/);
    await app.pressControl('button', 'Import 1 item');

    await screen.findByText('Import finished');
    expect(app.listItems()).toMatchObject([{ parentId: container.id }]);
  });

  test('blocks saving until the ticked units fit the plan', async () => {
    const app = await renderImport('Unit,Name\nAttic,Lamp\nShed,Rake', { records: [] });
    await app.pressControl('button', 'Preview');
    expect(await screen.findByText('The Free plan is limited to 1 unit.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();

    await app.pressControl('checkbox', /Shed/);

    expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });

  test('offers no view-only unit as a destination', async () => {
    const sharedUnit = buildUnit({ name: 'Mom’s garage' });
    const options = { records: [unit, sharedUnit], grants: [buildGrant(sharedUnit.id)] };
    const app = await renderImport('Name\nLamp', options);
    await app.pressControl('button', 'Preview');

    await app.pressControl('button', /Goes to an existing unit/);

    expect(await screen.findByRole('radio', { name: /Unit 214/ })).toBeChecked();
    expect(screen.queryByText('Mom’s garage')).not.toBeOnTheScreen();
  });

  test('keeps the preview for another attempt when saving fails', async () => {
    const app = await renderImport('Name\nLamp');
    await app.pressControl('button', 'Preview');
    jest.spyOn(app.store, 'commit').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await app.pressControl('button', 'Import 1 item');
    expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
    await app.pressControl('button', 'Import 1 item');

    expect(await screen.findByText('Added 1 item.')).toBeOnTheScreen();
  });

  test('says what to do with a workbook', async () => {
    await renderImport('PK\x03\x04');

    expect(await screen.findByText(/save or export it as CSV/)).toBeOnTheScreen();
  });
});

describe('ZIP', () => {
  let archive;
  beforeAll(async () => {
    jest.useRealTimers();
    archive = await createArchive({ records: [...backupRecords, buildUnit({ name: 'Attic' })] });
  });

  test('needs a paid plan', async () => {
    const app = await renderImport(archive, { isBackup: true });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(app.services.documentPicker.pickDocument).not.toHaveBeenCalled();
  });

  test('restores the ticked units and offers their labels', async () => {
    const app = await renderImport(archive, { isBackup: true, plan: 'plus', records: [] });

    await app.pressControl('checkbox', /Attic/);
    await app.pressControl('button', 'Restore 1 unit');

    expect(await screen.findByRole('button', { name: 'Print labels' })).toBeOnTheScreen();
    expect(app.store.getInventory().listUnits()).toMatchObject([{ name: 'Unit 214' }]);
  });

  test('shows the unit limit before restoring', async () => {
    const records = Array.from({ length: 4 }, () => buildUnit());
    await renderImport(archive, { isBackup: true, plan: 'plus', records });

    expect(await screen.findByText('The Plus plan is limited to 5 units.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore 2 units' })).toBeDisabled();
  });
});
