import { act, screen, waitFor } from 'expo-router/testing-library';

import { createTestServices } from '@/testing/createTestServices';
import { buildItem, buildUnit } from '@/testing/recordBuilders';
import { renderApp, restartApp, type RenderedApp } from '@/testing/renderApp';
import { enterText, pressButton } from '@/testing/screenActions';

import { createFakeServer } from '../../../../dev/api.fake';

const EMAIL = 'sam@example.com';
const unit = buildUnit({ name: 'Garage' });
const records = [unit, buildItem(unit.id)];

async function renderSettings({ signedIn = false, hasInventory = false, isOffline = false } = {}) {
  const server = createFakeServer();
  server.isOffline = isOffline;
  const services = createTestServices();
  services.api = server.createApiClient(services);
  const account = signedIn ? server.signIn(EMAIL).user : undefined;
  const app = await renderApp({
    route: '/settings',
    services,
    account,
    records: hasInventory ? records : [],
  });
  return { app, server, userId: account?.id ?? '' };
}

type Fixture = Awaited<ReturnType<typeof renderSettings>>;

async function requestCode(email = EMAIL) {
  await pressButton(/^Sign in/);
  await enterText('E-mail address', email);
  await pressButton('Send code');
}

async function submitCode(code = '') {
  await enterText('Six-digit code', code);
  await pressButton('Sign in');
}

async function signIn({ server }: Fixture) {
  await requestCode();
  await submitCode(server.getSignInCode(EMAIL));
}

function listUnitNames(app: RenderedApp) {
  const { store } = app.sessionManager.state.getState().database;
  return store
    .getInventory()
    .listUnits()
    .map(({ name }) => name);
}

describe('sign-in', () => {
  test('returns to the screen that opened it', async () => {
    await signIn(await renderSettings());

    expect(await screen.findByText(EMAIL)).toBeVisible();
    expect(screen).toHavePathname('/settings');
  });

  test('refuses a malformed address at the field', async () => {
    await renderSettings();

    await requestCode('sam.example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  test('keeps the address when the device is offline', async () => {
    await renderSettings({ isOffline: true });

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  test('refuses a wrong code at the field', async () => {
    await renderSettings();
    await requestCode();

    await submitCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('needs no new code after a storage failure', async () => {
    const fixture = await renderSettings();
    const storage = fixture.app.services.openStorage('device');
    storage.shouldFailWrite = () => true;
    await signIn(fixture);
    expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);

    storage.shouldFailWrite = () => false;
    await pressButton('Sign in');

    expect(await screen.findByText(EMAIL)).toBeVisible();
  });

  test('offers only a provider that both the server and the device support', async () => {
    const { app, server } = await renderSettings();
    server.identityProviders = ['google'];
    app.services.platformSignIn.listProviders.mockResolvedValue(['apple', 'google']);
    app.services.platformSignIn.requestIdToken.mockResolvedValue(`fake-id-token:${EMAIL}`);

    await pressButton(/^Sign in/);
    await screen.findByText('Continue with Google');
    expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
    await pressButton('Continue with Google');

    expect(await screen.findByText(EMAIL)).toBeVisible();
  });

  test('moves the signed-out inventory after an offer that names the account', async () => {
    const fixture = await renderSettings({ hasInventory: true });
    await signIn(fixture);

    expect((await fixture.app.findDialog()).message).toContain(EMAIL);
    await fixture.app.pressDialogButton('Move it');

    await waitFor(() => expect(listUnitNames(fixture.app)).toEqual(['Garage']));
  });

  test('says where a declined inventory is', async () => {
    const fixture = await renderSettings({ hasInventory: true });
    await signIn(fixture);

    await fixture.app.pressDialogButton('Leave it');

    expect(await screen.findByText(/move it later in Settings/)).toBeOnTheScreen();
  });

  test('repeats a declined offer in Settings', async () => {
    const fixture = await renderSettings({ hasInventory: true });
    await signIn(fixture);

    await fixture.app.pressDialogButton('Leave it');

    expect(await screen.findByRole('button', { name: 'Move into this account' })).toBeVisible();
    expect(listUnitNames(fixture.app)).toEqual([]);
  });
});

describe('an expired session', () => {
  async function expireSession() {
    const { app, server, userId } = await renderSettings({ signedIn: true, hasInventory: true });
    server.expireSession(userId);
    await act(async () => app.services.deviceEvents.setInForeground(true));
    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    return app;
  }

  test('keeps the account’s data when sign-in is dismissed', async () => {
    const app = await expireSession();

    await pressButton('Cancel');

    expect(screen).toHavePathname('/settings');
    expect(listUnitNames(app)).toEqual(['Garage']);
  });

  test('is shown in Settings, without another prompt, after a restart', async () => {
    await restartApp(await expireSession(), '/settings');

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeVisible();
  });
});

describe('Settings', () => {
  test('lists what exists only on the phone before removing it', async () => {
    const { app } = await renderSettings({ signedIn: true, hasInventory: true, isOffline: true });

    await pressButton('Sign out');
    await app.pressDialogButton('Remove from this phone');

    expect((await app.findDialog()).message).toMatch(/The unit “Garage”\n• 2 changes/);
  });

  test('stays signed in when the removal is cancelled', async () => {
    const { app } = await renderSettings({ signedIn: true, hasInventory: true });

    await pressButton('Sign out');
    await app.pressDialogButton('Remove from this phone');
    await app.pressDialogButton('Cancel');

    expect(listUnitNames(app)).toEqual(['Garage']);
  });

  test('deletes the account on the server and on the phone', async () => {
    const { app, server, userId } = await renderSettings({ signedIn: true, hasInventory: true });

    await pressButton('Delete account');
    await app.pressDialogButton('Delete forever');

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
    expect(server.database.tables.users).toEqual({});
    expect(app.services.openStorage(`inventory-${userId}`).values).toEqual({});
  });

  test('keeps the choice of metres across a restart', async () => {
    const { app } = await renderSettings();

    await app.user.press(screen.getByRole('radio', { name: 'Metres' }));
    await restartApp(app, '/settings');

    expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
  });
});
