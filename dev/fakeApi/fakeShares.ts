import { randomUUID } from 'node:crypto';

import { MAX_MEMBERS_PER_UNIT } from '@/core/plans';
import type { ShareApi } from '@/services/api/apiClient';
import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import type { Share, User } from '@/services/api/apiTypes';

import type { FakeDatabase } from './fakeDatabase';

export function normalizeEmail(email: string): string {
  const normalized = email.trim().toLowerCase();
  if (!/^[^@\s]+@[^@\s]+$/.test(normalized)) {
    throw new ApiError('invalid_email', `${email} is not an e-mail address`);
  }
  return normalized;
}

function findInvitationRefusal(
  owner: User,
  openShares: readonly Share[],
  email: string,
): ApiErrorCode | undefined {
  if (owner.plan !== 'premium') return 'plan_required';
  if (owner.email === email) return 'self_invitation';
  const existing = openShares.find((share) => share.inviteeEmail === email);
  if (existing) return existing.status === 'active' ? 'already_member' : 'already_invited';
  return openShares.length >= MAX_MEMBERS_PER_UNIT ? 'member_limit' : undefined;
}

function requireShare(shares: readonly Share[], shareId: string | undefined): Share {
  const share = shares.find(({ id }) => id === shareId);
  if (!share) throw new ApiError('not_found', `share ${shareId} does not exist`);
  return share;
}

export function createFakeShareApi(database: FakeDatabase, userId: string): ShareApi {
  const listOpenShares = (): Share[] =>
    database.tables.shares.filter(({ status }) => status !== 'revoked');

  function listOwnedShares(unitId: string): Share[] {
    database.requireRow(userId, unitId, ['owner']);
    return listOpenShares().filter((share) => share.unitId === unitId);
  }

  function listReceivedShares(): Share[] {
    const { email } = database.requireUser(userId);
    return listOpenShares().filter((share) => share.inviteeEmail === email);
  }

  return {
    async listShares(unitId) {
      const { ownerId } = database.requireRow(userId, unitId, ['owner', 'edit', 'view']);
      const shares = listOpenShares().filter(
        (share) => share.unitId === unitId && (ownerId === userId || share.status === 'active'),
      );
      return { ownerEmail: database.requireUser(ownerId).email, shares };
    },

    async createShare(unitId, { email, access }) {
      const inviteeEmail = normalizeEmail(email);
      const owner = database.requireUser(userId);
      const refusal = findInvitationRefusal(owner, listOwnedShares(unitId), inviteeEmail);
      if (refusal) throw new ApiError(refusal, `cannot invite ${inviteeEmail} to unit ${unitId}`);
      const share: Share = { id: randomUUID(), unitId, inviteeEmail, access, status: 'invited' };
      database.tables.shares.push(share);
      return share;
    },

    updateShare: async (unitId, shareId, access) =>
      Object.assign(requireShare(listOwnedShares(unitId), shareId), { access }),

    async revokeShare(unitId, shareId) {
      requireShare(listOwnedShares(unitId), shareId).status = 'revoked';
    },

    async leaveUnit(unitId) {
      database.requireRow(userId, unitId, ['edit', 'view']);
      requireShare(listOpenShares(), database.findShare(userId, unitId)?.id).status = 'revoked';
    },

    listInvitations: async () =>
      listReceivedShares().flatMap(({ id, unitId, access, status }) => {
        const row = database.tables.records[unitId];
        if (status !== 'invited' || row?.record.type !== 'unit') return [];
        const ownerEmail = database.requireUser(row.ownerId).email;
        return { id, unitName: row.record.name, ownerEmail, access };
      }),

    async acceptInvitation(invitationId) {
      const share = requireShare(listReceivedShares(), invitationId);
      Object.assign(share, { status: 'active', memberId: userId });
    },

    async declineInvitation(invitationId) {
      requireShare(listReceivedShares(), invitationId).status = 'revoked';
    },
  };
}
