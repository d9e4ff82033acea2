import { buildUnit } from '@/testing/recordBuilders';

import {
  createTestEmail,
  expect,
  getButton,
  openSignedInApp,
  test,
  waitUntilSynced,
} from '../support';
import { addItemWithPhoto } from '../sync/syncScenarios';

/** `page` syncs the only unit of a Free account. The returned page starts with `otherRecords`. */
async function openTwoFreeDevices({ page, server, createDevice }, otherRecords = []) {
  const email = createTestEmail();
  await openSignedInApp(page, server, { email, records: [buildUnit()] });
  await waitUntilSynced(page);
  const otherPage = await createDevice();
  await openSignedInApp(otherPage, server, { email, records: otherRecords });
  return { email, otherPage };
}

test('a second unit is on one phone only until an upgrade', async ({
  page,
  server,
  createDevice,
}) => {
  const { email, otherPage } = await openTwoFreeDevices({ page, server, createDevice }, [
    buildUnit({ name: 'Garage' }),
  ]);
  await expect(getButton(otherPage, /^Garage/)).toContainText('On this phone only');
  await expect(getButton(page, /^Garage/)).toBeHidden();

  await server.setPlan(email, 'plus');

  await expect(getButton(page, /^Garage/)).toBeVisible();
  await expect(getButton(otherPage, /^Garage/)).not.toContainText('On this phone only');
});

test('a photo taken on Free reaches the other device after an upgrade', async ({
  page,
  server,
  createDevice,
}) => {
  const { email, otherPage } = await openTwoFreeDevices({ page, server, createDevice });
  await addItemWithPhoto(page, 'Camp stove');
  const itemRow = getButton(otherPage, /^Camp stove/);
  await expect(itemRow).toBeVisible();
  await expect(itemRow.locator('img')).toBeHidden();

  await server.setPlan(email, 'plus');

  await expect(itemRow.locator('img')).toBeVisible();
});
