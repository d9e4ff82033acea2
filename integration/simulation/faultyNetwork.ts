import { ApiError, isApiError } from '@/services/api/apiError';

import { restartClient } from './invariants';
import type { Client, SimulationState } from './simulationState';

const FAULT_WEIGHTS = {
  none: 30,
  lostRequest: 1,
  lostResponse: 2,
  repeated: 1,
  repeatedLater: 4,
  delayed: 2,
  kill: 1,
};
const CONCURRENT_STEP_PERCENTAGE = 20;

/** Makes the client's sync requests unreliable, and runs other steps while they are in flight. */
export function injectNetworkFaults(
  state: SimulationState,
  client: Client,
  runConcurrentStep: () => Promise<void>,
) {
  const { random, eventLog } = state;
  const { api } = client.device;
  const { pushChanges, pullChanges } = api;

  async function sendRequest<Response>(deliverRequest: () => Promise<Response>) {
    if (!state.hasFaults) return deliverRequest();
    const fault = random.pickWeightedKey(FAULT_WEIGHTS);
    const networkError = new ApiError('offline', `simulated fault ${fault}`);
    if (fault !== 'none') eventLog.push(`${client.name} fault ${fault}`);

    if (fault === 'delayed' || fault === 'repeatedLater')
      state.delayedRequests.push(deliverRequest);
    if (fault === 'delayed' || fault === 'lostRequest') throw networkError;
    if (fault === 'repeated') await deliverRequest();
    const response = await deliverRequest();

    while (random.drawBoolean(CONCURRENT_STEP_PERCENTAGE)) await runConcurrentStep();
    if (fault === 'lostResponse') throw networkError;
    // The response then reaches an engine whose store is closed, which is all that a kill leaves.
    if (fault === 'kill') await restartClient(client);
    return response;
  }

  api.pullChanges = (query) => sendRequest(() => pullChanges(query));
  api.pushChanges = (batch) =>
    sendRequest(async () => {
      const response = await pushChanges(batch);
      response.results.forEach(({ recordId, status, reason = '' }, index) => {
        const fields = Object.keys(batch.changes[index].fields);
        eventLog.push(`${client.name} pushed ${recordId} [${fields}]: ${status} ${reason}`);
        client.hasReceivedRejection ||= status === 'rejected';
      });
      return response;
    });
}

export async function deliverDelayedRequest({ delayedRequests, random }: SimulationState) {
  const [deliverRequest] = delayedRequests.splice(random.drawInteger(delayedRequests.length), 1);
  await deliverRequest?.().catch((error) => {
    if (!isApiError(error, 'batch_superseded')) throw error;
  });
}
