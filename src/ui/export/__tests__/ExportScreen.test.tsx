import { screen, waitFor } from '@testing-library/react-native';

import { buildGrant } from '@/testing/createTestRepositories';
import { buildItem, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';

const garage = buildUnit({ name: 'Garage' });
const attic = buildUnit({ name: 'Attic' });
const sharedUnit = buildUnit({ name: 'Shared shed' });
const ladder = buildItem(garage.id, { name: 'Ladder' });
const records = [garage, attic, sharedUnit, ladder, buildItem(attic.id), buildItem(sharedUnit.id)];

function renderExport(options = {}) {
  return renderApp({ route: '/export', records, grants: [buildGrant(sharedUnit.id)], ...options });
}

async function readSharedFile({ services: { shareSheet, fileStore } }) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  const [{ path }] = shareSheet.shareFile.mock.calls[0];
  return { name: path.split('/').at(-1), text: Buffer.from(fileStore.files.get(path)).toString() };
}

function listDataLines(text) {
  return text.trim().split('\r\n').slice(1);
}

test('shares every unit except the view-only ones', async () => {
  const app = await renderExport();

  await app.user.press(screen.getByRole('button', { name: 'Export CSV' }));

  const { name, text } = await readSharedFile(app);
  expect(name).toMatch(/^inventory-all-\d{4}-\d\d-\d\d\.csv$/);
  expect(listDataLines(text)).toEqual(['Attic,,,Lantern,1,,', 'Garage,,,Ladder,1,,']);
});

test('shares only the unit that the screen was opened for', async () => {
  const app = await renderExport({ route: `/export?unitId=${garage.id}` });

  await app.user.press(screen.getByRole('button', { name: 'Export CSV' }));

  const { name, text } = await readSharedFile(app);
  expect(name).toMatch(/^inventory-Garage-/);
  expect(listDataLines(text)).toEqual(['Garage,,,Ladder,1,,']);
});

test('gives a viewer no export control', async () => {
  await renderExport({ route: `/export?unitId=${sharedUnit.id}` });

  expect(screen.getByText('This unit can’t be exported')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Export/ })).not.toBeOnTheScreen();
});

test('needs a paid plan for a ZIP backup', async () => {
  const app = await renderExport();

  await app.user.press(screen.getByRole('radio', { name: /Backup/ }));

  expect(screen.getByRole('button', { name: 'Export ZIP' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('asks before it makes a backup without an unavailable photo', async () => {
  const app = await renderExport({ plan: 'plus', records: [...records, buildPhoto(ladder.id)] });
  await app.user.press(screen.getByRole('radio', { name: /Backup/ }));

  await app.user.press(screen.getByRole('button', { name: 'Export ZIP' }));
  expect((await app.findDialog()).message).toContain('Ladder');
  await app.pressDialogButton('Back up without them');

  expect((await readSharedFile(app)).text).toContain('"omittedPhotoCount":1');
});

test('reports a full disk', async () => {
  const app = await renderExport();
  app.services.fileStore.setCapacity(0);

  await app.user.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText('Nothing was exported')).toBeOnTheScreen();
});
