import { ApiError, isApiError } from './apiError';
import type { Session } from './apiTypes';
import type { HttpTransport } from './httpTransport';
import type { Tokens, TokenStore } from './tokenStore';

export interface AuthorizerOptions {
  userId: string;
  tokenStore: TokenStore;
  transport: HttpTransport;
  onSessionExpiry: () => void;
}

/** Holds the session of one account. It reads and writes no other account's tokens. */
export class Authorizer {
  private activeRefresh: Promise<void> | undefined;

  constructor(private readonly options: AuthorizerOptions) {}

  async getAccessToken(): Promise<string> {
    return (await this.requireTokens()).accessToken;
  }

  /** Calls `sendRequest`, and once more with a new token if the server refuses the first. */
  async sendAuthorized<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    this.activeRefresh ??= this.refreshSession(accessToken).finally(() => {
      this.activeRefresh = undefined;
    });
    await this.activeRefresh;
    return sendRequest(await this.getAccessToken());
  }

  async signOut(): Promise<void> {
    const { userId, tokenStore, transport } = this.options;
    const tokens = await tokenStore.getTokens(userId);
    if (!tokens) return;
    await tokenStore.removeTokens(userId);
    const data = { refreshToken: tokens.refreshToken };
    await transport.requestNoContent({ method: 'POST', url: '/auth/sign-out', data });
  }

  private async refreshSession(refusedAccessToken: string): Promise<void> {
    const { userId, tokenStore, onSessionExpiry } = this.options;
    const { accessToken, refreshToken } = await this.requireTokens();
    if (accessToken !== refusedAccessToken) return;

    const newTokens = await this.exchangeRefreshToken(refreshToken);

    // A sign-out or a new sign-in during the request takes precedence over its result.
    if ((await tokenStore.getTokens(userId))?.refreshToken !== refreshToken) return;
    if (newTokens) {
      await tokenStore.setTokens(userId, newTokens);
    } else {
      await tokenStore.removeTokens(userId);
      onSessionExpiry();
    }
  }

  /** Resolves to undefined if the server refuses `refreshToken`. */
  private async exchangeRefreshToken(refreshToken: string): Promise<Tokens | undefined> {
    try {
      const session = await this.options.transport.requestJson<Session>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      return { accessToken: session.accessToken, refreshToken: session.refreshToken };
    } catch (error) {
      if (isApiError(error, 'unauthorized')) return undefined;
      throw error;
    }
  }

  private async requireTokens(): Promise<Tokens> {
    const { userId, tokenStore } = this.options;
    const tokens = await tokenStore.getTokens(userId);
    if (!tokens) throw new ApiError('session_expired', `no tokens stored for user ${userId}`);
    return tokens;
  }
}
