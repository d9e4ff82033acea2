import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Tokens } from '@/services/api/tokenStore';
import { openDatabase, SIGNED_OUT_DATABASE_ID } from '@/services/auth/localDatabase';
import { openStoredSession, type Account } from '@/services/auth/storedSession';
import { openPreferenceStore, type Preferences } from '@/services/preferences/preferences';
import type { Services } from '@/services/services';

import { seedStore, type StoreSeed } from './seedStore';

const PLACEHOLDER_TOKENS: Tokens = { accessToken: 'placeholder', refreshToken: 'placeholder' };

/** What a device holds before the app starts. It is plain JSON, so Playwright can hand it in. */
export interface DeviceSeed extends StoreSeed {
  /** Signs this account in. It receives the records. */
  account?: Account;
  /** Only the Go server needs real tokens. */
  tokens?: Tokens;
  /** Base64 JPEG files by photo id. */
  photoFiles?: Record<string, string>;
  /** `hasCompletedWelcome` defaults to true. */
  preferences?: Partial<Preferences>;
}

export async function seedDevice(services: Services, seed: DeviceSeed): Promise<void> {
  const { account, tokens = PLACEHOLDER_TOKENS, photoFiles = {}, preferences } = seed;

  const { store, photoStore } = await openDatabase(services, account?.id ?? SIGNED_OUT_DATABASE_ID);
  await seedStore(store, seed);
  for (const [photoId, base64] of Object.entries(photoFiles)) {
    await photoStore.importBytes(photoId, fromBase64(base64));
  }

  if (account) await services.tokenStore.setTokens(account.id, tokens);
  const storedSession = await openStoredSession(services);
  await storedSession.saveState({ account: account ?? null });
  const preferenceStore = await openPreferenceStore(services, null);
  await preferenceStore.saveState({ hasCompletedWelcome: true, ...preferences });
}
