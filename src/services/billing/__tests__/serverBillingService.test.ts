import { createServerBillingService } from '../serverBillingService';

const billing = createServerBillingService({
  getAccount: jest.fn().mockResolvedValue({ plan: 'plus' }),
});

test('the entitlement is the plan that the server reports', async () => {
  expect(await billing.getEntitlement()).toEqual({ plan: 'plus' });
});

test('purchases are unavailable', async () => {
  expect(await billing.purchase('premium')).toEqual({ status: 'unavailable' });
});
