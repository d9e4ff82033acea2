import axios from 'axios';

import { createMemoryTokenStore } from '@/testing/memoryTokenStore';
import { startHttpServer } from '@/testing/startHttpServer';

import { createHttpApiClient } from '../httpApiClient';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized', message: 'token is invalid' } };
const ACCOUNT = { status: 200, body: { id: 'alice' } };

let server;
afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

async function createClient(respond) {
  const requests = [];
  server = await startHttpServer((request) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    return respond(request);
  });
  const tokenStore = createMemoryTokenStore();
  await tokenStore.setTokens('alice', OLD_TOKENS);
  const fileUploader = { uploadFile: jest.fn() };
  const client = createHttpApiClient({ baseUrl: server.baseUrl, tokenStore, fileUploader });
  const onSessionExpiry = jest.fn();
  client.subscribeToSessionExpiry(onSessionExpiry);
  return {
    api: client.getAccountApi('alice'),
    tokenStore,
    fileUploader,
    requests,
    onSessionExpiry,
  };
}

/** A server that accepts only the new access token. */
function createClientWithExpiredToken(
  respondToRefresh = async () => ({ status: 200, body: NEW_TOKENS }),
) {
  return createClient(({ url, headers }) => {
    if (url === '/auth/refresh') return respondToRefresh();
    return headers.authorization === `Bearer ${NEW_TOKENS.accessToken}` ? ACCOUNT : UNAUTHORIZED;
  });
}

describe('errors', () => {
  test("the server's error body becomes an ApiError", async () => {
    const body = { code: 'plan_required', message: 'plan free has no history' };
    const { api } = await createClient(() => ({ status: 403, body }));

    await expect(api.listHistory({})).rejects.toMatchObject({ ...body, status: 403 });
  });

  test('a refused connection is offline', async () => {
    const { api } = await createClient(() => ACCOUNT);
    server.close();

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'offline' });
  });

  test('a request without a response times out after 10 s', async () => {
    const { create } = axios;
    const createSpy = jest.spyOn(axios, 'create');
    createSpy.mockImplementation((config) => create({ ...config, timeout: 1 }));
    const { api } = await createClient(() => new Promise(() => {}));

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'timeout' });
    expect(createSpy).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
  });

  test('an id cannot leave its path segment', async () => {
    const { api, requests } = await createClient(() => ({ status: 204 }));

    await api.leaveUnit('../account?');

    expect(requests[0].url).toBe('/units/..%2Faccount%3F/shares');
  });
});

describe('token refresh', () => {
  test('concurrent requests share one refresh and are repeated with the new token', async () => {
    const { api, tokenStore, requests } = await createClientWithExpiredToken();

    await Promise.all([api.getAccount(), api.getAccount(), api.getAccount()]);

    expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
    expect(await tokenStore.getTokens('alice')).toEqual(NEW_TOKENS);
  });

  test('an upload is repeated with the new token', async () => {
    const { api, fileUploader } = await createClientWithExpiredToken();
    fileUploader.uploadFile
      .mockResolvedValueOnce({ status: 401, body: JSON.stringify(UNAUTHORIZED.body) })
      .mockResolvedValueOnce({ status: 204, body: '' });

    await api.uploadPhoto('photo-id', 'photo.jpg');

    const [{ headers }] = fileUploader.uploadFile.mock.lastCall;
    expect(headers).toEqual({ Authorization: 'Bearer new-access' });
  });

  test('a refused refresh is reported once', async () => {
    const { api, onSessionExpiry } = await createClientWithExpiredToken(async () => UNAUTHORIZED);

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'session_expired' });
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'session_expired' });

    expect(onSessionExpiry.mock.calls).toEqual([['alice']]);
  });

  test.each([
    ['a server error', { status: 503, body: { code: 'database_unavailable', message: 'down' } }],
    ['HTML with status 200', { status: 200, body: '<html>' }],
    ['HTML with status 401', { status: 401, body: '<html>' }],
  ])('a refresh that is answered with %s keeps the session', async (_name, response) => {
    const { api, tokenStore } = await createClientWithExpiredToken(async () => response);

    await expect(api.getAccount()).rejects.toMatchObject({ status: response.status });

    expect(await tokenStore.getTokens('alice')).toEqual(OLD_TOKENS);
  });

  test("a request that outlives an account switch is not repeated with the new account's token", async () => {
    const { api, tokenStore, requests } = await createClientWithExpiredToken(async () => {
      await tokenStore.removeTokens('alice');
      await tokenStore.setTokens('bob', { accessToken: 'bob-access', refreshToken: 'bob-refresh' });
      return { status: 200, body: NEW_TOKENS };
    });

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'session_expired' });

    expect(requests.map(({ authorization }) => authorization)).toEqual([
      'Bearer old-access',
      undefined,
    ]);
    expect(await tokenStore.getTokens('alice')).toBeUndefined();
  });
});
