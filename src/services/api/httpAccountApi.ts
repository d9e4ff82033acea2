import { createEmitter } from '@/core/emitter';

import type { AccountApi } from './apiClient';
import { isApiError } from './apiError';
import type { ResponseBody, User } from './apiTypes';
import type { Authorizer } from './authorizer';
import { getTransferTimeoutMs, type HttpRequest, type HttpTransport } from './httpTransport';
import { openUpdateSocket } from './updateSocket';

export function createHttpAccountApi(transport: HttpTransport, authorizer: Authorizer): AccountApi {
  const revocations = createEmitter();

  async function sendAuthorized<Result>(
    sendRequest: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await authorizer.sendAuthorized((accessToken) =>
        sendRequest({ Authorization: `Bearer ${accessToken}` }),
      );
    } catch (error) {
      if (isApiError(error, 'share_revoked')) revocations.emit();
      throw error;
    }
  }

  function requestJson<Body>(request: HttpRequest, expectedStatuses?: number[]): Promise<Body> {
    return sendAuthorized((headers) =>
      transport.requestJson<Body>({ ...request, headers }, expectedStatuses),
    );
  }

  function requestNoContent(request: HttpRequest): Promise<void> {
    return sendAuthorized((headers) => transport.requestNoContent({ ...request, headers }));
  }

  const getAccount = (): Promise<User> => requestJson({ method: 'GET', url: '/account' });

  return {
    getAccount,
    updateAccount: (data) => requestJson({ method: 'PATCH', url: '/account', data }),
    deleteAccount: () => requestNoContent({ method: 'DELETE', url: '/account' }),
    submitReceipt: (receipt) =>
      requestJson({ method: 'POST', url: '/account/entitlement', data: { receipt } }),
    signOut: () => authorizer.signOut(),

    pushChanges(data, transferByteCount = 0) {
      const timeout = getTransferTimeoutMs(transferByteCount);
      return requestJson({ method: 'POST', url: '/sync/push', data, timeout }, [200, 409]);
    },
    pullChanges: (params) => requestJson({ method: 'GET', url: '/sync/pull', params }),
    connectToUpdates(handlers) {
      // A WebSocket hides the status of a refused handshake, so a request refreshes the token first.
      const accessToken = getAccount().then(() => authorizer.getAccessToken());
      return openUpdateSocket(transport.getAbsoluteUrl('/sync/updates'), accessToken, handlers);
    },
    subscribeToRevocations: revocations.subscribe,

    uploadPhoto: (photoId, path) =>
      sendAuthorized((headers) =>
        transport.uploadJpeg(buildPath('photos', photoId), path, headers),
      ),
    downloadPhoto(photoId, variant) {
      const url = buildPath('photos', photoId);
      const params = variant === 'thumbnail' ? { size: variant } : {};
      return sendAuthorized((headers) =>
        transport.downloadJpeg({ method: 'GET', url, params, headers }),
      );
    },

    listShares: (unitId) => requestJson({ method: 'GET', url: buildSharesPath(unitId) }),
    createShare: (unitId, data) =>
      requestJson({ method: 'POST', url: buildSharesPath(unitId), data }),
    updateShare: (unitId, shareId, access) =>
      requestJson({ method: 'PATCH', url: buildSharesPath(unitId, shareId), data: { access } }),
    revokeShare: (unitId, shareId) =>
      requestNoContent({ method: 'DELETE', url: buildSharesPath(unitId, shareId) }),
    leaveUnit: (unitId) => requestNoContent({ method: 'DELETE', url: buildSharesPath(unitId) }),
    async listInvitations() {
      const request = { method: 'GET', url: '/invitations' } as const;
      return (await requestJson<ResponseBody<'listInvitations'>>(request)).invitations;
    },
    acceptInvitation: (invitationId) =>
      requestNoContent({ method: 'POST', url: buildPath('invitations', invitationId, 'accept') }),
    declineInvitation: (invitationId) =>
      requestNoContent({ method: 'POST', url: buildPath('invitations', invitationId, 'decline') }),

    listHistory: (params) => requestJson({ method: 'GET', url: '/history', params }),
    getHistoryEntry: (entryId) =>
      requestJson({ method: 'GET', url: buildPath('history', entryId) }),
  };
}

/** Encodes each segment, because an id can come from a deep link. */
function buildPath(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join('/')}`;
}

function buildSharesPath(unitId: string, ...segments: string[]): string {
  return buildPath('units', unitId, 'shares', ...segments);
}
