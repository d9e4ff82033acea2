import { isApiError } from '@/services/api/apiError';

import { readServerInventory } from '../support/backend';
import type { Member, SimulationState } from './simulationState';

/** Shares one of the owner's units with the member, or revokes the share that exists. */
export async function toggleShare(
  state: SimulationState,
  member: Member | undefined = state.random.pickValue(state.members),
) {
  const { owner, random, eventLog } = state;
  const unit = member && random.pickValue((await readServerInventory(owner.api)).listUnits());
  if (!unit) return;
  const { email } = member.user;
  const { shares } = await owner.api.listShares(unit.id);
  const share = shares.find(({ inviteeEmail }) => inviteeEmail === email);
  eventLog.push(`server ${share ? 'revoke' : 'share'} ${unit.id} ${member.access}`);
  if (share) return owner.api.revokeShare(unit.id, share.id);

  try {
    const invitation = await owner.api.createShare(unit.id, { email, access: member.access });
    await member.api.acceptInvitation(invitation.id);
  } catch (error) {
    if (!isApiError(error, 'plan_required')) throw error;
  }
}

export async function changePlan({ backend, clients, random, eventLog }: SimulationState) {
  const { name, account } = random.pickValue(clients);
  const plan = random.pickWeightedKey({ free: 2, plus: 1, premium: 3 });
  eventLog.push(`server plan of ${name}: ${plan}`);
  await backend.setPlan(account.user, plan);
}

export async function purgeRecords({ backend, clients, random, eventLog }: SimulationState) {
  const { name, account } = random.pickValue(clients);
  eventLog.push(`server purge for ${name}`);
  await backend.purgeDeletedRecords(account.user);
}
