import type { IdentityProvider } from '@/services/api/apiTypes';

export interface PlatformSignIn {
  /** Returns the providers that this device and this build support. */
  listProviders: () => Promise<IdentityProvider[]>;
  /**
   * Resolves to an ID token that carries the SHA-256 digest of `nonce`, or to undefined if the
   * user cancels. A token that leaks is useless without `nonce` itself.
   */
  requestIdToken: (provider: IdentityProvider, nonce: string) => Promise<string | undefined>;
}
