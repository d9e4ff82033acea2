import { randomInt, randomUUID } from 'node:crypto';

import { createEmitter } from '@/core/emitter';
import type { Plan } from '@/core/plans';
import type { AccountApi, ApiClient } from '@/services/api/apiClient';
import { ApiError, isApiError } from '@/services/api/apiError';
import type {
  HistoryDetail,
  IdentityProvider,
  Session,
  UpdateMessage,
} from '@/services/api/apiTypes';
import type { TokenStore } from '@/services/api/tokenStore';
import type { FileStore } from '@/services/files/fileStore';

import { createFakeAccountRoutes } from './fakeApi/fakeAccountRoutes';
import { FakeDatabase } from './fakeApi/fakeDatabase';
import { normalizeEmail } from './fakeApi/fakeShares';

const FAKE_ID_TOKEN_PREFIX = 'fake-id-token:';

/** What an API client needs from the device that it runs on. */
export interface FakeClientOptions {
  tokenStore?: TokenStore;
  fileStore?: FileStore;
}

type Routes = Record<string, (...args: never[]) => Promise<unknown>>;

/**
 * An in-memory stand-in for the Go server. It writes no history, applies no rate limit, and sends
 * a member also the records that were deleted before the share began.
 */
export class FakeServer {
  /** While true, every request fails with `offline`. */
  isOffline = false;
  identityProviders: IdentityProvider[] = [];
  /** What the history routes serve, newest first. */
  historyDetails: HistoryDetail[] = [];
  /** By photo id. */
  readonly photoFiles = new Map<string, Uint8Array>();
  readonly database = new FakeDatabase();
  readonly updates = createEmitter<UpdateMessage>();

  private readonly signInCodes = new Map<string, string>();
  private readonly expiredUserIds = new Set<string>();

  /** Creates the account if it does not exist. */
  signIn(address: string, plan?: Plan): Session {
    const email = normalizeEmail(address);
    const { users } = this.database.tables;
    const user = Object.values(users).find((each) => each.email === email) ?? {
      id: randomUUID(),
      email,
      plan: 'free' as const,
      historyEnabled: false,
      createdAt: this.database.createTimestamp(),
    };
    users[user.id] = Object.assign(user, { plan: plan ?? user.plan });
    this.expiredUserIds.delete(user.id);
    return { accessToken: randomUUID(), refreshToken: randomUUID(), user: { ...user } };
  }

  getSignInCode(email: string): string | undefined {
    return this.signInCodes.get(normalizeEmail(email));
  }

  setPlan(userId: string, plan: Plan): void {
    this.database.requireUser(userId).plan = plan;
    this.updates.emit({});
  }

  /** Refuses the user's requests until the next sign-in. */
  expireSession(userId: string): void {
    this.expiredUserIds.add(userId);
  }

  /** Returns a function that restores the database as it is now and rotates the epoch. */
  dumpDatabase(): () => void {
    const dump = JSON.stringify(this.database.tables);
    return () => {
      this.database.tables = JSON.parse(dump);
      this.database.epoch = this.database.createEpoch();
    };
  }

  getAccountApi(
    userId: string,
    { tokenStore, fileStore }: FakeClientOptions = {},
    onSessionExpiry?: (userId: string) => void,
  ): AccountApi {
    const revocations = createEmitter();
    const routes = createFakeAccountRoutes(this, userId, fileStore);

    const authorize = async (sendRequest: () => Promise<unknown>): Promise<unknown> => {
      const hasTokens = !tokenStore || (await tokenStore.getTokens(userId)) !== undefined;
      if (!hasTokens || this.expiredUserIds.has(userId)) {
        await tokenStore?.removeTokens(userId);
        if (hasTokens) onSessionExpiry?.(userId);
        throw new ApiError('session_expired', `user ${userId} has no valid session`);
      }
      return sendRequest().catch((error: unknown) => {
        if (isApiError(error, 'share_revoked')) revocations.emit();
        throw error;
      });
    };

    return {
      ...this.exposeRoutes(routes, authorize),
      signOut: async () => tokenStore?.removeTokens(userId),
      connectToUpdates: ({ onMessage }) => this.updates.subscribe(onMessage),
      subscribeToRevocations: revocations.subscribe,
    };
  }

  createApiClient(options: FakeClientOptions = {}): ApiClient {
    const sessionExpiries = createEmitter<string>();
    const accountApis: Record<string, AccountApi> = {};
    return {
      ...this.exposeRoutes({
        requestSignInCode: async (email: string) => {
          this.signInCodes.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
        },
        verifySignInCode: async (email: string, code: string) => {
          if (code !== this.getSignInCode(email)) throw new ApiError('invalid_code', 'wrong code');
          this.signInCodes.delete(normalizeEmail(email));
          return this.signIn(email);
        },
        listIdentityProviders: async () => this.identityProviders,
        signInWithIdentity: async ({ idToken }: { idToken: string }) =>
          this.signIn(idToken.replace(FAKE_ID_TOKEN_PREFIX, '')),
      }),
      getAccountApi: (userId) =>
        (accountApis[userId] ??= this.getAccountApi(userId, options, sessionExpiries.emit)),
      subscribeToSessionExpiry: sessionExpiries.subscribe,
    };
  }

  /** Puts the network in front of each route: it can be offline, and it carries copies. */
  private exposeRoutes<Exposed extends Routes>(
    routes: Exposed,
    intercept = (sendRequest: () => Promise<unknown>) => sendRequest(),
  ): Exposed {
    const entries = Object.entries(routes).map(([name, handleRequest]) => [
      name,
      async (...args: never[]) => {
        if (this.isOffline) throw new ApiError('offline', `${name}: the fake server is offline`);
        const body = await intercept(() => handleRequest(...args));
        return body === undefined || ArrayBuffer.isView(body)
          ? body
          : JSON.parse(JSON.stringify(body));
      },
    ]);
    return Object.fromEntries(entries);
  }
}

export function createFakeServer(): FakeServer {
  return new FakeServer();
}
