import { createFakeServer } from '../api.fake';
import { createFakeBillingService } from '../billing.fake';

function createBilling(switches = {}) {
  const server = createFakeServer();
  const api = server.getAccountApi(server.signIn('ann@example.com').user.id);
  return createFakeBillingService(api, { cancelled: false, unreachable: false, ...switches });
}

test('a purchase changes the plan that the server reports', async () => {
  const billing = createBilling();

  await billing.purchase('premium');

  expect(await billing.restore()).toEqual({ plan: 'premium' });
});

test('a cancelled purchase keeps the plan', async () => {
  const billing = createBilling({ cancelled: true });

  expect(await billing.purchase('plus')).toEqual({ status: 'cancelled' });
  expect(await billing.getEntitlement()).toEqual({ plan: 'free' });
});

test.each(['getEntitlement', 'purchase', 'restore'] as const)(
  '%s rejects while billing is unreachable',
  async (methodName) => {
    const billing = createBilling({ unreachable: true });

    await expect(billing[methodName]('plus')).rejects.toThrow('unreachable');
  },
);
