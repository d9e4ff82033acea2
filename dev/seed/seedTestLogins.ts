import { randomUUID } from 'node:crypto';

import { isPaidPlan, PLANS } from '@/core/plans';
import type { components } from '@/services/api/schema.gen';

import type { DevServer, Session } from '../server/DevServer';
import { requestJson } from '../server/requestJson';
import { buildSampleChanges } from './buildSampleChanges';

type Schemas = components['schemas'];

export const TEST_LOGINS = PLANS.map((plan) => ({ email: `${plan}@stowmap.test`, plan }));

/** Puts each test login on its plan, and gives it the sample unit if it has no unit. */
export async function seedTestLogins(server: DevServer): Promise<void> {
  for (const { email, plan } of TEST_LOGINS) {
    const session = await server.signIn(email, plan);
    const { unitVersions } = await requestJson<Schemas['PullResponse']>(
      `${server.baseUrl}/sync/pull?limit=1`,
      { method: 'GET', accessToken: session.accessToken },
    );
    if (unitVersions.length === 0) {
      await seedSampleUnit(server, session);
    }
  }
}

/** Pushes a copy of the sample unit to the session's account, and enables history on a paid plan. */
async function seedSampleUnit(server: DevServer, session: Session): Promise<void> {
  const { accessToken, user } = session;
  const batch: Schemas['PushRequest'] = {
    batchId: randomUUID(),
    deviceId: randomUUID(),
    databaseEpoch: null,
    changes: buildSampleChanges(),
  };
  const { results } = await requestJson<Schemas['PushResponse']>(`${server.baseUrl}/sync/push`, {
    body: batch,
    accessToken,
  });
  const failedResult = results.find((result) => result.status !== 'applied');
  if (failedResult) {
    throw new Error(`The sample unit was not applied: ${JSON.stringify(failedResult)}`);
  }
  await requestJson(`${server.baseUrl}/account`, {
    method: 'PATCH',
    body: { historyEnabled: isPaidPlan(user.plan) },
    accessToken,
  });
}
