import { readdirSync } from 'node:fs';

import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { pressButton, pressControl } from '@/testing/screenActions';
import { showToast } from '@/ui/components';
import * as itemDetailModule from '@/ui/items/ItemDetailScreen';

import { OPTIONS_BY_ROUTE_NAME } from '../screenOptions';

const { records, lantern } = buildSampleInventory();

test('sets a presentation only for routes that exist', () => {
  const routeFiles = readdirSync('app', { recursive: true });
  const configuredFiles = Object.keys(OPTIONS_BY_ROUTE_NAME).map((name) => `${name}.tsx`);

  expect(routeFiles).toEqual(expect.arrayContaining(configuredFiles));
});

test('returns from Add to the tab that was selected', async () => {
  await renderApp({ records });
  await pressControl('tab', 'Unsorted');

  await pressControl('tab', 'Add');
  expect(screen).toHavePathname('/item/new');
  await pressButton('Cancel');

  expect(await screen.findByRole('tab', { name: 'Unsorted' })).toBeSelected();
});

test('leads from an unknown link to Units', async () => {
  await renderApp({ route: '/no/such/screen', records });

  await pressButton('Go to Units');

  expect(screen).toHavePathname('/');
});

test('replaces a screen that throws, and renders it again on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const itemDetail = jest.spyOn(itemDetailModule, 'ItemDetailScreen').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp({ route: `/item/${lantern.id}`, records });
  await screen.findByText('Something went wrong');
  itemDetail.mockRestore();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Stored in Unit 214')).toBeOnTheScreen();
});

describe('toast', () => {
  beforeEach(async () => {
    await renderApp({ route: `/item/${lantern.id}`, records });
    act(() => showToast({ message: 'Layout saved' }));
    await screen.findByText('Layout saved');
  });

  test.each([
    ['a form', 'Edit', 'Edit item'],
    ['a sheet', 'Move…', 'Move Camping lantern'],
  ])('closes when %s opens', async (_overlay, buttonName, title) => {
    await pressButton(buttonName);
    await screen.findByText(title);

    expect(screen.queryByText('Layout saved')).toBeNull();
  });

  test('stays when a detail screen opens', async () => {
    await pressButton('Open container B-14');
    await screen.findByText('Compass');

    expect(screen.getByText('Layout saved')).toBeOnTheScreen();
  });
});

describe('hardware Back button', () => {
  const listeners = new Set();
  let addListener;

  beforeEach(async () => {
    addListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await renderApp({ route: '/unsorted', records });
    await pressButton('Select');
    await pressButton('Select all');
  });
  afterEach(() => addListener.mockRestore());

  /** Like React Native, calls the newest listener first until one handles the press. */
  function pressBack() {
    act(() => void [...listeners].reverse().some((listener) => listener()));
  }

  test('closes a sheet and keeps the selection', async () => {
    await pressButton('Move');
    await screen.findByLabelText('Search locations');

    pressBack();

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  test('ends the selection and stays on the screen', () => {
    pressBack();

    expect(screen.queryByText('2 selected')).toBeNull();
    expect(screen).toHavePathname('/unsorted');
  });

  test('ignores the selection of another tab', async () => {
    await pressControl('tab', 'Search');

    pressBack();

    expect(screen).toHavePathname('/');
  });
});
