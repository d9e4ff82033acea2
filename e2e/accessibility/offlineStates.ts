import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildItem, buildPhoto } from '@/testing/recordBuilders';
import { buildSampleInventory } from '@/testing/sampleInventory';

import { getTextbox, openApp, pickFiles, getButton, pressButton } from '../support';
import type { OfflineFixtures, ScreenState } from './screenState';

type OfflineState = ScreenState<OfflineFixtures>;

const { unit, camping, campingBox, lantern, records } = buildSampleInventory();
const unnamedItem = buildItem(campingBox.id, { name: '' });
const photos = [buildPhoto(lantern.id), buildPhoto(unnamedItem.id)];

/** Opens `route` on a device that holds the sample unit, then runs `steps` in order. */
function openSample(
  route: string,
  ...steps: ((page: Page) => Promise<void>)[]
): OfflineState['open'] {
  return async ({ page }) => {
    const create = { width: 800, height: 600, channels: 3, background: '#c9a978' } as const;
    const jpeg = await sharp({ create }).jpeg().toBuffer();
    await openApp(page, {
      route,
      records: [...records, unnamedItem, ...photos],
      photoFiles: Object.fromEntries(photos.map(({ id }) => [id, jpeg.toString('base64')])),
    });
    for (const step of steps) await step(page);
  };
}

function openEmpty(route: string): OfflineState['open'] {
  return ({ page }) => openApp(page, { route });
}

function createPressStep(buttonName: string | RegExp) {
  return (page: Page) => pressButton(page, buttonName);
}

function createTypeStep(fieldName: string, text: string) {
  return (page: Page) => getTextbox(page, fieldName).fill(text);
}

function searchForLanterns(page: Page) {
  return page.getByPlaceholder('Item, tag or Label ID').fill('lan');
}

function pickCsvFile(page: Page) {
  const buffer = Buffer.from('Item Name,Qty,Room\nTent,2,Camping\n,5,Camping\n');
  return pickFiles(getButton(page, 'Choose file'), {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

const unitRoute = `/unit/${unit.id}`;
const itemRoute = `/item/${lantern.id}`;
const containerRoute = `/container/${campingBox.id}`;

// prettier-ignore
const ROWS: [name: string, routeFile: string, expectedText: string, open: OfflineState['open']][] = [
  ['Welcome', 'welcome', 'Continue without an account', ({ page }) => openApp(page, { preferences: { hasCompletedWelcome: false } })],
  ['Units', '(tabs)/index', 'Recently added', openSample('/')],
  ['Units, empty', '(tabs)/index', 'Create your first unit.', openEmpty('/')],
  ['Search', '(tabs)/search', 'What are you looking for?', openSample('/search')],
  ['Search results', 'unit/[id]/search', '3 items', openSample(`${unitRoute}/search`, searchForLanterns)],
  ['Scan', '(tabs)/scan', 'Point at a QR label', openSample('/scan')],
  ['Find by Label ID', '(tabs)/scan', 'As written on the box', openSample('/scan', createPressStep('Type the Label ID instead'))],
  ['Unknown label', 'label/[token]', 'isn’t in your inventory', openSample(`/label/${'0'.repeat(32)}`)],
  ['Unknown link', '+not-found', 'This link leads nowhere', openEmpty('/unknown')],
  ['Unsorted', '(tabs)/unsorted', 'Desk fan', openSample('/unsorted')],
  ['To name', 'item/unnamed', '1 of 1', openSample('/item/unnamed')],

  ['New unit', 'unit/new', 'Common sizes', openEmpty('/unit/new')],
  ['Edit unit', 'unit/[id]/edit', 'Common sizes', openSample(`${unitRoute}/edit`)],
  ['Resize preview', 'unit/[id]/edit', 'Resize preview', openSample(`${unitRoute}/edit`, (page) => page.getByText('10 × 10').click(), createPressStep('Save'))],
  ['Unit map', 'unit/[id]/index', 'Camping lantern', openSample(`${unitRoute}?highlightId=${lantern.id}`)],
  ['Unit menu', 'unit/[id]/index', 'Print labels', openSample(unitRoute, createPressStep('More actions'))],
  ['Edit layout', 'unit/[id]/layout', 'snaps to', openSample(`${unitRoute}/layout?areaId=${camping.id}`, createPressStep('Apply'))],
  ['New area', 'unit/[id]/layout', 'From the left', openSample(`${unitRoute}/layout?action=add`)],
  ['Scan to place', 'area/[id]/scan', 'still unplaced', openSample(`/area/${camping.id}/scan`)],
  ['Report', 'unit/[id]/report', 'Share PDF', openSample(`${unitRoute}/report`)],
  ['Labels', 'labels', 'Share PDF', openSample(`/labels?recordIds=${unit.id}`)],

  ['Quick add', 'item/new', 'Save, add next', openSample('/item/new')],
  ['Item', 'item/[id]/index', 'Show on map', openSample(itemRoute)],
  ['Deleted item', 'item/[id]/index', 'no longer here', openEmpty(itemRoute)],
  ['Location picker', 'item/[id]/index', 'Move Camping lantern', openSample(itemRoute, createPressStep('Move…'))],
  ['Edit item with an error', 'item/[id]/edit', 'whole number', openSample(`${itemRoute}/edit`, createTypeStep('Quantity', '1.5'), createPressStep('Save'))],
  ['Photo viewer', 'photo/[id]', 'Camping lantern', openSample(`/photo/${photos[0].id}`)],
  ['Rapid capture', 'item/capture', 'Adding to', openSample(`/item/capture?parentId=${campingBox.id}`)],
  ['List entry', 'item/list', '1 item to add', openSample('/item/list', createTypeStep('Items, one per line', '3 x wine glass'))],

  ['New container', 'container/new', 'Write this on the box', openSample('/container/new')],
  ['Containers in bulk', 'container/bulk', 'First Label ID', openSample('/container/bulk')],
  ['Container', 'container/[id]/index', 'Compass', openSample(containerRoute)],
  ['Multi-select', 'container/[id]/index', '0 selected', openSample(containerRoute, createPressStep('Select'))],
  ['Edit container', 'container/[id]/edit', 'Position in stack', openSample(`${containerRoute}/edit`)],

  ['Import', 'import', 'Choose file', openSample('/import')],
  ['Import, columns', 'import', 'Match columns', openSample('/import', pickCsvFile)],
  ['Import, preview', 'import', 'No item name', openSample('/import', pickCsvFile, createPressStep('Preview'))],
  ['Export', 'export', 'Export CSV', openSample('/export')],

  ['Settings, signed out', 'settings', 'Sign in', openSample('/settings')],
  ['Sign-in', 'sign-in', 'Send code', openEmpty('/sign-in')],
  ['Plans at the unit limit', 'plans', 'reached your plan’s limit', openSample('/', createPressStep('Add unit'))],
  ['Sync, signed out', 'sync/index', 'on this phone only', openSample('/sync')],
  ['History on Free', 'history/index', 'comes with Plus and Premium', openSample('/history')],
];

export const OFFLINE_STATES: OfflineState[] = ROWS.map(([name, routeFile, expectedText, open]) => ({
  name,
  routeFile,
  expectedText,
  open,
}));
