import { MemoryStorage } from '@/testing/memoryStorage';

import { openPreferenceStore } from '../preferences';

function openPreferences(storage: MemoryStorage, regionCode: string | null = 'US') {
  return openPreferenceStore({ openStorage: () => storage }, regionCode);
}

test.each([
  ['US', 'feet'],
  ['GB', 'feet'],
  ['DE', 'metres'],
  [null, 'feet'],
])('region %s defaults to %s', async (regionCode, expectedUnit) => {
  const preferences = await openPreferences(new MemoryStorage(), regionCode);

  expect(preferences.getState().lengthUnit).toBe(expectedUnit);
});

test('concurrent saves all survive a restart', async () => {
  const storage = new MemoryStorage();
  const preferences = await openPreferences(storage);

  await Promise.all([
    preferences.saveState({ lengthUnit: 'metres' }),
    preferences.saveState({ hasCompletedWelcome: true }),
  ]);

  const reopened = await openPreferences(storage);
  expect(reopened.getState()).toMatchObject({ lengthUnit: 'metres', hasCompletedWelcome: true });
});

test('a failed save changes nothing and does not block the next one', async () => {
  const storage = new MemoryStorage();
  storage.shouldFailWrite = (writeIndex) => writeIndex === 0;
  const preferences = await openPreferences(storage);

  await expect(preferences.saveState({ lengthUnit: 'metres' })).rejects.toMatchObject({
    code: 'write_failed',
  });
  await preferences.saveState({ hasCompletedWelcome: true });

  expect(preferences.getState()).toMatchObject({ lengthUnit: 'feet', hasCompletedWelcome: true });
});
