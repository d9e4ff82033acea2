export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Tokens are addressed by user id, so a request can only obtain those of its own account. */
export interface TokenStore {
  getTokens: (userId: string) => Promise<Tokens | undefined>;
  setTokens: (userId: string, tokens: Tokens) => Promise<void>;
  removeTokens: (userId: string) => Promise<void>;
}
