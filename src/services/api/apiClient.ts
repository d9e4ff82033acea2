import type { Unsubscribe } from '@/services/device/deviceServices';
import type { PhotoVariant } from '@/services/photos/photoStore';

import type {
  AccountUpdate,
  HistoryDetail,
  HistoryPage,
  HistoryQuery,
  IdentityCredential,
  IdentityProvider,
  Invitation,
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  Session,
  Share,
  ShareAccess,
  ShareDraft,
  ShareList,
  UpdateMessage,
  User,
} from './apiTypes';

export interface UpdateHandlers {
  onOpen: () => void;
  onMessage: (message: UpdateMessage) => void;
  /** Also called if the connection never opened, but not after the caller disconnected. */
  onClose: () => void;
}

export interface SyncApi {
  /**
   * Also resolves for status 409, whose body reports the conflicts. `transferByteCount`, the
   * expected size of the request and its response, extends the timeout.
   */
  pushChanges: (request: PushRequest, transferByteCount?: number) => Promise<PushResponse>;
  pullChanges: (query: PullQuery) => Promise<PullResponse>;
  connectToUpdates: (handlers: UpdateHandlers) => Unsubscribe;
  /** Calls `listener` whenever the server answers a request of this account with `share_revoked`. */
  subscribeToRevocations: (listener: () => void) => Unsubscribe;
}

export interface PhotoApi {
  /** `path` is the FileStore path of the full-size JPEG. */
  uploadPhoto: (photoId: string, path: string) => Promise<void>;
  downloadPhoto: (photoId: string, variant: PhotoVariant) => Promise<Uint8Array>;
}

export interface ShareApi {
  listShares: (unitId: string) => Promise<ShareList>;
  createShare: (unitId: string, draft: ShareDraft) => Promise<Share>;
  updateShare: (unitId: string, shareId: string, access: ShareAccess) => Promise<Share>;
  revokeShare: (unitId: string, shareId: string) => Promise<void>;
  leaveUnit: (unitId: string) => Promise<void>;
  listInvitations: () => Promise<Invitation[]>;
  acceptInvitation: (invitationId: string) => Promise<void>;
  declineInvitation: (invitationId: string) => Promise<void>;
}

export interface HistoryApi {
  listHistory: (query: HistoryQuery) => Promise<HistoryPage>;
  getHistoryEntry: (entryId: string) => Promise<HistoryDetail>;
}

/** The authorized routes, bound to one account. */
export interface AccountApi extends SyncApi, PhotoApi, ShareApi, HistoryApi {
  getAccount: () => Promise<User>;
  updateAccount: (update: AccountUpdate) => Promise<User>;
  deleteAccount: () => Promise<void>;
  submitReceipt: (receipt: string) => Promise<User>;
  /** Removes the stored tokens, then asks the server to revoke them. */
  signOut: () => Promise<void>;
}

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
  requestSignInCode: (email: string) => Promise<void>;
  /** The caller stores the session's tokens. */
  verifySignInCode: (email: string, code: string) => Promise<Session>;
  listIdentityProviders: () => Promise<IdentityProvider[]>;
  /** The caller stores the session's tokens. */
  signInWithIdentity: (credential: IdentityCredential) => Promise<Session>;
  /** Returns the same object for the same `userId`. */
  getAccountApi: (userId: string) => AccountApi;
  /** Calls `listener` once when the server refuses an account's refresh token. */
  subscribeToSessionExpiry: (listener: (userId: string) => void) => Unsubscribe;
}
