/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
import { test as base, type BrowserContext, type Page } from '@playwright/test';

import type { DevServer } from '../../dev/server/DevServer';
import { startTestServer } from '../../dev/server/startTestServer';
import { installFakeCamera } from './camera';
import { startPreviewServer } from './preview';

/** The first start compiles the server. */
const SERVER_START_TIMEOUT_MS = 600_000;

interface TestFixtures {
  /** Returns the blank page of another device, which shares no storage with `page`. */
  createDevice: () => Promise<Page>;
}

interface WorkerFixtures {
  previewUrl: string;
  /** A Go server with its own database. The tests of a worker share it. */
  server: DevServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  context: async ({ context }, provide) => {
    await installFakeCamera(context);
    await provide(context);
  },

  createDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await installFakeCamera(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
