export type IdentityProvider = 'apple' | 'google';

export interface PlatformSignIn {
  /** Returns the providers that this device and this build support. */
  listProviders: () => Promise<IdentityProvider[]>;
  /** Resolves to an ID token that carries `nonce`, or to undefined if the user cancels. */
  requestIdToken: (provider: IdentityProvider, nonce: string) => Promise<string | undefined>;
}
