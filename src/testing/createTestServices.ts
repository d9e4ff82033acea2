import { createEmitter } from '@/core/emitter';
import type { ApiClient } from '@/services/api/apiClient';
import type { IdentityProvider } from '@/services/api/apiTypes';
import { createServerBillingService } from '@/services/billing/serverBillingService';
import type {
  ImagePickResult,
  ImageSource,
  PickedDocument,
  PrintJob,
} from '@/services/device/deviceServices';
import type { Services } from '@/services/services';

import { createMemoryFileStore, createMemoryImageCompressor } from './memoryFileStore';
import { MemoryStorage } from './memoryStorage';
import { createMemoryTokenStore } from './memoryTokenStore';
import { createOfflineApi } from './offlineApi';
import { testGenerators } from './recordBuilders';
import { createTestDialogs } from './testDialogs';

export type TestServices = ReturnType<typeof createTestServices>;

function createTestDeviceEvents() {
  const network = createEmitter<boolean>();
  const foreground = createEmitter<boolean>();
  return {
    subscribeToNetwork: network.subscribe,
    subscribeToForeground: foreground.subscribe,
    setOnline: network.emit,
    setInForeground: foreground.emit,
  };
}

/** A device in memory. Services that open system UI are Jest mocks with a default result. */
export function createTestServices(api: ApiClient = createOfflineApi()) {
  const storages: Record<string, MemoryStorage> = {};
  const fileStore = createMemoryFileStore();

  return {
    openStorage: (name: string) => (storages[name] ??= new MemoryStorage()),
    api,
    tokenStore: createMemoryTokenStore(),
    createBillingService: createServerBillingService as Services['createBillingService'],
    platformSignIn: {
      listProviders: jest.fn(async (): Promise<IdentityProvider[]> => []),
      requestIdToken: jest.fn(),
    },
    fileStore,
    documentPicker: {
      pickDocument: jest.fn(async (): Promise<PickedDocument | undefined> => undefined),
    },
    shareSheet: { shareFile: jest.fn(async (_file: { path: string; mimeType: string }) => {}) },
    printer: {
      printHtml: jest.fn(async (_job: PrintJob) => {}),
      writePdf: jest.fn((job: PrintJob, path: string) =>
        fileStore.writeFile(path, Buffer.from(job.html)),
      ),
    },
    dialogs: createTestDialogs(),
    imagePicker: {
      pickImages: jest.fn(async (source: ImageSource): Promise<ImagePickResult> => ({
        status: 'picked',
        uris: [`file:///${source}.jpg`],
      })),
    },
    imageCompressor: createMemoryImageCompressor(fileStore),
    random: { createId: testGenerators.createId, createToken: testGenerators.createQrToken },
    deviceEvents: createTestDeviceEvents(),
    openSystemSettings: jest.fn(async () => {}),
  } satisfies Services;
}
