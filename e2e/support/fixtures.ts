import { test as base } from '@playwright/test';

import { installFakeCamera } from './camera';
import { startPreviewServer } from './preview';

interface WorkerFixtures {
  previewUrl: string;
}

export const test = base.extend<object, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  context: async ({ context }, provide) => {
    await installFakeCamera(context);
    await provide(context);
  },
});
