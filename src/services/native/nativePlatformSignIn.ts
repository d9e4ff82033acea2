import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type * as GoogleSignIn from 'react-native-nitro-google-signin';

import type { IdentityProvider } from '@/services/api/apiTypes';
import type { PlatformSignIn } from '@/services/auth/platformSignIn';

import type { GoogleClientIds } from './buildSettings';
import { hasErrorCode } from './nativeErrors';

async function requestAppleIdToken(nonce: string): Promise<string | undefined> {
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce,
    });
    return identityToken ?? undefined;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return undefined;
    throw error;
  }
}

async function requestGoogleIdToken(
  nonce: string,
  clientIds: GoogleClientIds,
): Promise<string | undefined> {
  // Importing the library creates its native object, which only a build with client ids links.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { GoogleOneTapSignIn }: typeof GoogleSignIn = require('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({ ...clientIds, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  // `signIn` could return a cached token, which carries an earlier nonce.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  return response.data?.idToken;
}

export function createNativePlatformSignIn(googleClientIds?: GoogleClientIds): PlatformSignIn {
  return {
    async listProviders() {
      const providers: IdentityProvider[] = [];
      if (await AppleAuthentication.isAvailableAsync()) providers.push('apple');
      if (googleClientIds) providers.push('google');
      return providers;
    },

    async requestIdToken(provider, nonce) {
      const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      if (provider === 'apple') return requestAppleIdToken(nonceDigest);
      if (!googleClientIds) throw new Error('Google sign-in needs the setting googleClientIds');
      return requestGoogleIdToken(nonceDigest, googleClientIds);
    },
  };
}
