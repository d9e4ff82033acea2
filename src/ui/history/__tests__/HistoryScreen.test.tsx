import { act, screen } from 'expo-router/testing-library';

import { buildContainer, buildItem, buildUnit, testGenerators } from '@/testing/recordBuilders';
import { renderSyncedApp } from '@/testing/renderSyncedApp';
import { pressButton, pressControl } from '@/testing/screenActions';

import { createFakeServer } from '../../../../dev/api.fake';

const EMAIL = 'sam@example.com';
const unit = buildUnit();
const item = buildItem(unit.id, { name: 'Storm lantern' });
const container = buildContainer(unit.id, { labelId: 'B-14' });

function buildHistoryDetail(before, after, contents = []) {
  const entry = {
    id: testGenerators.createId(),
    kind: after ? 'edit' : 'delete',
    recordType: before.type,
    recordId: before.id,
    hourBucket: '2027-01-02T09:00:00Z',
    changedAt: '2027-01-02T09:30:00Z',
    expiresAt: '2027-02-01T09:30:00Z',
    changedByEmail: EMAIL,
    before,
    after,
    beforePhotoIds: [],
    afterPhotoIds: [],
  };
  return { entry, records: [before, ...contents] };
}

const itemRename = buildHistoryDetail({ ...item, name: 'Lantern' }, item);
const containerDelete = buildHistoryDetail(container, null, [
  buildItem(container.id, { name: 'Compass' }),
]);

async function renderHistory(route = '/history', historyDetails = [itemRename, containerDelete]) {
  const server = Object.assign(createFakeServer(), { historyDetails });
  const { user: account } = server.signIn(EMAIL, 'plus');
  const app = await renderSyncedApp(server, account, { route, records: [unit, item] });
  return { ...app, server, account };
}

test('an edit shows the values before and after', async () => {
  await renderHistory();

  await pressButton(/Changed: Name/);

  expect(await screen.findByLabelText('Name')).toHaveTextContent('BeforeLanternAfterStorm lantern');
});

test.each([
  ['once if they are unchanged', ['front'], ['1 photo']],
  ['before and after if they changed', ['front', 'back'], ['1 photo', '2 photos']],
])('an edit shows the photos %s', async (_, afterPhotoIds, expectedLabels) => {
  const entry = { ...itemRename.entry, beforePhotoIds: ['front'], afterPhotoIds };

  await renderHistory(`/history/${entry.id}`, [{ ...itemRename, entry }]);

  const photoGrids = await screen.findAllByRole('img');
  expect(photoGrids.map(({ props }) => props['aria-label'])).toEqual(expectedLabels);
});

test('the Deleted filter hides edits', async () => {
  await renderHistory();

  await pressControl('radio', 'Deleted');

  expect(await screen.findByText('Container B-14')).toBeVisible();
  expect(screen.queryByText('Changed: Name')).toBeNull();
});

test('the history of one record names it while it has no entry', async () => {
  await renderHistory(`/history?recordId=${item.id}`, [containerDelete]);

  expect(await screen.findByText('No changes yet')).toBeVisible();
  expect(screen.getByText('Storm lantern')).toBeVisible();
});

test('an undelete is named as such and shows the record’s values', async () => {
  await renderHistory('/history', [buildHistoryDetail({ ...item, deleted: true }, item)]);

  await pressButton(/Brought back/);

  expect(await screen.findByText('Quantity')).toBeVisible();
});

test('a restored container has its contents and a new QR token', async () => {
  const { store } = await renderHistory();
  await pressButton(/Container B-14/);

  await pressButton('Restore copy');

  await screen.findByText(/need new QR labels/);
  const [copy] = store.getInventory().listRecords('container');
  expect(copy.qrToken).not.toBe(container.qrToken);
  expect(store.getInventory().listChildren(copy.id, 'item')).toMatchObject([{ name: 'Compass' }]);
});

test('history can be turned on from its list', async () => {
  const { api } = await renderHistory();

  await pressButton('Turn on history');

  await screen.findByText('History starts now.');
  expect(await api.getAccount()).toMatchObject({ historyEnabled: true });
});

test('an expired entry says that it is gone', async () => {
  await renderHistory(`/history/${itemRename.entry.id}`, []);

  expect(await screen.findByText('This change is no longer in your history.')).toBeVisible();
});

test('Retry loads the list after a failure', async () => {
  const { server } = await renderHistory('/settings');
  server.isOffline = true;
  await pressButton('View history');
  await screen.findByText('History can’t be loaded');
  server.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByText('Container B-14')).toBeVisible();
});

test('an expired session offers sign-in, after which the list loads', async () => {
  const { server, account, sessionManager } = await renderHistory('/settings');
  server.expireSession(account.id);
  await pressButton('View history');
  await pressButton('Cancel');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();

  await act(() => sessionManager.signIn(server.signIn(EMAIL)));

  expect(await screen.findByText('Container B-14')).toBeVisible();
});
