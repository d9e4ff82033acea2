import { createEmitter } from '@/core/emitter';

import { getBackoffDelayMs } from '../backoff';
import { POLL_INTERVAL_MS, SAVE_DELAY_MS } from '../engine/syncScheduler';
import { createScenario } from './syncScenario';

let stopServices;
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopServices?.();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts the phone's services with a WebSocket that delivers only what the test sends. */
async function startPhone() {
  const deviceEvents = createEmitter();
  const scenario = await createScenario('premium', { triggers: [deviceEvents.subscribe] });
  const connectSpy = jest.spyOn(scenario.phone.api, 'connectToUpdates').mockReturnValue(() => {});
  stopServices = scenario.phone.services.start();
  await jest.advanceTimersByTimeAsync(0);
  const pullSpy = jest.spyOn(scenario.phone.api, 'pullChanges');
  return { ...scenario, deviceEvents, connectSpy, pullSpy };
}

test('a save is counted at once and sent after a short delay', async () => {
  const { phone, item } = await startPhone();
  const { getState } = phone.services.engine.state;

  await phone.editItem(item.id, { notes: 'edited' });
  expect(getState().pendingCount).toBe(1);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(getState().pendingCount).toBe(0);
});

test('an idle device syncs once per poll interval', async () => {
  const { pullSpy } = await startPhone();

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(pullSpy).toHaveBeenCalledTimes(3);
});

test('a device event starts a sync at once', async () => {
  const { deviceEvents, pullSpy } = await startPhone();

  deviceEvents.emit();
  await jest.advanceTimersByTimeAsync(0);

  expect(pullSpy).toHaveBeenCalledTimes(1);
});

test('a live update starts a sync at once', async () => {
  const { unit, connectSpy, pullSpy } = await startPhone();

  connectSpy.mock.lastCall[0].onMessage({ unitId: unit.id });
  await jest.advanceTimersByTimeAsync(0);

  expect(pullSpy).toHaveBeenCalledTimes(1);
});

test('a closed WebSocket is opened again', async () => {
  const { connectSpy } = await startPhone();

  connectSpy.mock.lastCall[0].onClose();
  await jest.advanceTimersToNextTimerAsync();

  expect(connectSpy).toHaveBeenCalledTimes(2);
});

test('a device event reopens the WebSocket without waiting for the backoff', async () => {
  const { deviceEvents, connectSpy } = await startPhone();
  connectSpy.mock.lastCall[0].onClose();

  deviceEvents.emit();

  expect(connectSpy).toHaveBeenCalledTimes(2);
});

test('the first successful sync after a new sign-in reopens the WebSocket', async () => {
  const { server, userId, phone, connectSpy } = await startPhone();
  server.expireSession(userId);
  connectSpy.mock.lastCall[0].onClose();
  await phone.trySync();

  server.signIn('owner@example.com');
  await phone.sync();

  expect(connectSpy).toHaveBeenCalledTimes(2);
});

test('connecting reports an account update, because an invitation may have been missed', async () => {
  const { phone, connectSpy } = await startPhone();
  const listener = jest.fn();
  phone.services.subscribeToUpdates(listener);

  connectSpy.mock.calls[0][0].onOpen();

  expect(listener).toHaveBeenCalledWith({});
});

test('a share_revoked response starts a sync that removes the unit', async () => {
  const { unit, addMember } = await createScenario();
  const { member, revokeShare } = await addMember('view');
  stopServices = member.services.start();
  await jest.advanceTimersByTimeAsync(0);
  await revokeShare();

  await expect(member.api.listShares(unit.id)).rejects.toMatchObject({ code: 'share_revoked' });
  await jest.advanceTimersByTimeAsync(0);

  expect(member.getRecord(unit.id)).toBeUndefined();
});

test('the delay doubles after each failure and resets after a success', async () => {
  const { server, deviceEvents } = await startPhone();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server.isOffline = true;
  deviceEvents.emit();

  const delaysMs = [];
  for (const isOffline of [true, true, false, false]) {
    await jest.advanceTimersByTimeAsync(0);
    server.isOffline = isOffline;
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - startTime);
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, POLL_INTERVAL_MS]);
});

test('the backoff delay has jitter and an upper limit', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  expect([getBackoffDelayMs(2000), getBackoffDelayMs(2000)]).toEqual([150_000, 300_000]);
});

test('nothing is sent after the services stop', async () => {
  const { phone, item, deviceEvents, pullSpy } = await startPhone();

  stopServices();
  await phone.editItem(item.id, { notes: 'edited' });
  deviceEvents.emit();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(pullSpy).not.toHaveBeenCalled();
});
