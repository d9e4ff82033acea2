import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildLabelUrl } from '@/core/labels/labelLink';
import { buildGrant } from '@/testing/createTestRepositories';
import { queryCamera, scanQrCode, setCameraPermission } from '@/testing/fakeCamera';
import { buildContainer } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { enterText, failNextWrite, pressButton } from '@/testing/screenActions';

const { unit, camping, tools, campingBox, kitchenBox, unplacedBox, ...sample } =
  buildSampleInventory();
const deletedBox = buildContainer(unit.id, { labelId: 'X-1', deleted: true });
const records = [...sample.records, deletedBox];

function scanLabel(container) {
  return scanQrCode(buildLabelUrl(container.qrToken));
}

describe('scanner', () => {
  const openScanner = (options = {}) => renderApp({ route: '/scan', records, ...options });

  async function typeLabelId(labelId) {
    await pressButton('Type the Label ID instead');
    await enterText('Label ID', labelId);
    await pressButton('Find container');
  }

  test('opens the scanned container and releases the camera', async () => {
    await openScanner();

    await scanLabel(campingBox);

    expect(screen).toHavePathname(`/container/${campingBox.id}`);
    expect(queryCamera()).toBeNull();
  });

  test('ignores the same label when Back returns to it', async () => {
    await openScanner();
    await scanLabel(campingBox);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await pressButton('Back');

    await scanLabel(campingBox);

    expect(screen).toHavePathname('/scan');
  });

  test.each([
    ['a foreign code', 'https://example.com', 'That isn’t a Stowmap label'],
    ['an unknown token', buildLabelUrl('0'.repeat(32)), 'This label isn’t in your inventory'],
    ['a deleted container', buildLabelUrl(deletedBox.qrToken), 'X-1 was deleted'],
  ])('explains %s', async (_, code, expectedTitle) => {
    await openScanner();

    await scanQrCode(code);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await openScanner();

    await pressButton('Turn the torch on');

    expect(queryCamera()).toHaveProp('enableTorch', true);
  });

  test('releases the camera while the app is in the background', async () => {
    const { services } = await openScanner();

    await act(async () => services.deviceEvents.setInForeground(false));
    expect(queryCamera()).toBeNull();

    await act(async () => services.deviceEvents.setInForeground(true));
    expect(queryCamera()).not.toBeNull();
  });

  test('restarts a camera that failed to start', async () => {
    await openScanner();
    await act(async () => queryCamera().props.onMountError({ message: 'Camera is in use' }));
    expect(queryCamera()).toBeNull();

    await pressButton('Retry');

    expect(queryCamera()).not.toBeNull();
  });

  test('leads to the system settings when the camera is denied', async () => {
    setCameraPermission('denied');
    const { services } = await openScanner();

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('opens a typed Label ID without the camera', async () => {
    setCameraPermission('denied');
    await openScanner();

    await typeLabelId('b14');

    await waitFor(() => expect(screen).toHavePathname(`/container/${campingBox.id}`));
  });

  test('rejects an unknown Label ID at the field', async () => {
    await openScanner();

    await typeLabelId('Z-9');

    expect(await screen.findByText('No container has this Label ID.')).toBeOnTheScreen();
  });

  test('asks which container a duplicate Label ID means', async () => {
    const duplicate = buildContainer(tools.id, { labelId: 'B-14' });
    await openScanner({ records: [...records, duplicate] });

    await typeLabelId('B-14');
    await pressButton(/Tools/);

    expect(screen).toHavePathname(`/container/${duplicate.id}`);
  });
});

describe('label link', () => {
  test('opens its container from a cold start, with Units behind it', async () => {
    const url = buildLabelUrl(campingBox.qrToken);
    // Without a route, the router asks Expo for the launch URL on iOS, and React Native on Android.
    jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    await renderApp({ route: null, records });
    await waitFor(() => expect(screen).toHavePathname(`/container/${campingBox.id}`));

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  test('explains a deleted container', async () => {
    await renderApp({ route: `/label/${deletedBox.qrToken}`, records });

    expect(await screen.findByText('X-1 was deleted')).toBeOnTheScreen();
  });
});

describe('scan to place', () => {
  const route = `/area/${camping.id}/scan`;
  const getParentId = (app, { id }) => app.store.getInventory().getRecord(id).parentId;

  test('places box after box and counts them', async () => {
    const app = await renderApp({ route, records });

    await scanLabel(unplacedBox);
    await scanLabel(kitchenBox);

    await screen.findByText('2 placed');
    expect(getParentId(app, unplacedBox)).toBe(camping.id);
    expect(getParentId(app, kitchenBox)).toBe(camping.id);
  });

  test('does not count a box that is already there', async () => {
    await renderApp({ route, records });

    await scanLabel(campingBox);

    expect(screen.getByText('B-14 is already here')).toBeOnTheScreen();
    expect(screen.getByText('0 placed')).toBeOnTheScreen();
  });

  test('undoes a box that was placed with a tap', async () => {
    const app = await renderApp({ route, records });
    await pressButton('Place B-15 here');
    await screen.findByText('1 placed');

    await pressButton('Undo');

    await screen.findByText('0 placed');
    expect(getParentId(app, unplacedBox)).toBe(unit.id);
  });

  test('reports a move that was not saved', async () => {
    await renderApp({ route, records });
    failNextWrite();

    await scanLabel(unplacedBox);

    expect(await screen.findByText('B-15 wasn’t placed')).toBeOnTheScreen();
    expect(screen.getByText('0 placed')).toBeOnTheScreen();
  });

  test('confirms a box that was placed with a tap while the camera is denied', async () => {
    setCameraPermission('denied');
    await renderApp({ route, records });

    await pressButton('Place B-15 here');

    expect(await screen.findByText('B-15 is now here')).toBeOnTheScreen();
  });

  test('gives a viewer no camera', async () => {
    await renderApp({ route, records, grants: [buildGrant(unit.id)] });

    await screen.findByRole('heading', { name: 'View only' });
    expect(queryCamera()).toBeNull();
  });
});
