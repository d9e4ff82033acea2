import type { AccountApi, ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';

const rejectRequest = () => Promise.reject(new ApiError('offline', 'The test device is offline'));
const ignoreSubscription = () => () => {};

/** An API whose every request fails as it does without a network, except for `accountOverrides`. */
export function createOfflineApi(accountOverrides: Partial<AccountApi> = {}): ApiClient {
  const accountApi: AccountApi = {
    getAccount: rejectRequest,
    updateAccount: rejectRequest,
    deleteAccount: rejectRequest,
    submitReceipt: rejectRequest,
    signOut: async () => {},
    pushChanges: rejectRequest,
    pullChanges: rejectRequest,
    connectToUpdates: ignoreSubscription,
    subscribeToRevocations: ignoreSubscription,
    uploadPhoto: rejectRequest,
    downloadPhoto: rejectRequest,
    listShares: rejectRequest,
    createShare: rejectRequest,
    updateShare: rejectRequest,
    revokeShare: rejectRequest,
    leaveUnit: rejectRequest,
    listInvitations: rejectRequest,
    acceptInvitation: rejectRequest,
    declineInvitation: rejectRequest,
    listHistory: rejectRequest,
    getHistoryEntry: rejectRequest,
    ...accountOverrides,
  };
  return {
    requestSignInCode: rejectRequest,
    verifySignInCode: rejectRequest,
    listIdentityProviders: rejectRequest,
    signInWithIdentity: rejectRequest,
    getAccountApi: () => accountApi,
    subscribeToSessionExpiry: ignoreSubscription,
  };
}
