import { createEmitter } from '@/core/emitter';

import type { AccountApi, ApiClient } from './apiClient';
import type { ResponseBody } from './apiTypes';
import { Authorizer } from './authorizer';
import type { FileUploader } from './fileUploader';
import { createHttpAccountApi } from './httpAccountApi';
import { HttpTransport } from './httpTransport';
import type { TokenStore } from './tokenStore';

export interface HttpApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  fileUploader: FileUploader;
}

export function createHttpApiClient(options: HttpApiClientOptions): ApiClient {
  const { baseUrl, tokenStore, fileUploader } = options;
  const transport = new HttpTransport(baseUrl, fileUploader);
  const sessionExpiries = createEmitter<string>();
  const accountApis = new Map<string, AccountApi>();

  function createAccountApi(userId: string): AccountApi {
    const onSessionExpiry = (): void => sessionExpiries.emit(userId);
    const authorizer = new Authorizer({ userId, tokenStore, transport, onSessionExpiry });
    const accountApi = createHttpAccountApi(transport, authorizer);
    accountApis.set(userId, accountApi);
    return accountApi;
  }

  return {
    requestSignInCode: (email) =>
      transport.requestNoContent({ method: 'POST', url: '/auth/code/request', data: { email } }),
    verifySignInCode: (email, code) =>
      transport.requestJson({ method: 'POST', url: '/auth/code/verify', data: { email, code } }),
    async listIdentityProviders() {
      const request = { method: 'GET', url: '/auth/providers' } as const;
      return (await transport.requestJson<ResponseBody<'listProviders'>>(request)).providers;
    },
    signInWithIdentity: (data) =>
      transport.requestJson({ method: 'POST', url: '/auth/identity', data }),
    getAccountApi: (userId) => accountApis.get(userId) ?? createAccountApi(userId),
    subscribeToSessionExpiry: sessionExpiries.subscribe,
  };
}
