import { prepareZXingModule } from 'barcode-detector/polyfill';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { AccessibilityInfo } from 'react-native';

import type { FileUploader } from '@/services/api/fileUploader';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createTokenStore } from '@/services/auth/createTokenStore';
import type { DocumentPicker, ShareSheet } from '@/services/device/deviceServices';
import { createDialogs } from '@/services/device/dialogs';
import type { Services } from '@/services/services';

import { showBrowserAlert } from './browserAlert';
import { openBrowserFileStore, type BrowserFileStore } from './browserFileStore';
import { createBrowserPrinter } from './browserPrinter';

const tokenStore = createTokenStore({
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
});

const documentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return undefined;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** Downloads the file. */
function createShareSheet(fileStore: BrowserFileStore): ShareSheet {
  return {
    async shareFile({ path }) {
      const blob = fileStore.getBlob(path);
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = blob.type === 'text/html' ? `${fileName}.html` : fileName;
      link.click();
    },
  };
}

function createFileUploader(fileStore: BrowserFileStore): FileUploader {
  return {
    async uploadFile({ url, path, fieldName, mimeType, ...requestOptions }) {
      const body = new FormData();
      body.append(fieldName, new Blob([fileStore.getBlob(path)], { type: mimeType }));
      const response = await fetch(url, { ...requestOptions, body });
      return { status: response.status, body: await response.text() };
    },
  };
}

/** expo-camera would otherwise load its QR decoder from a CDN. */
function configureQrDecoder(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves it as an asset.
  const decoderUri = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;
  prepareZXingModule({ overrides: { locateFile: () => decoderUri } });
}

/** react-native-web lacks these two functions. */
function polyfillAccessibilityInfo(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  AccessibilityInfo.sendAccessibilityEvent = (element) => element.focus();
}

/** Replaces the services whose libraries do not work in a browser. */
export async function createBrowserStandIns(apiUrl: string): Promise<Partial<Services>> {
  configureQrDecoder();
  polyfillAccessibilityInfo();
  const fileStore = await openBrowserFileStore();
  const fileUploader = createFileUploader(fileStore);

  return {
    api: createHttpApiClient({ baseUrl: apiUrl, tokenStore, fileUploader }),
    tokenStore,
    platformSignIn: { listProviders: async () => [], requestIdToken: async () => undefined },
    fileStore,
    documentPicker,
    shareSheet: createShareSheet(fileStore),
    printer: createBrowserPrinter(fileStore),
    dialogs: createDialogs(showBrowserAlert),
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
  };
}
