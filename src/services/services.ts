import type { KeyValueStorage } from '@/db/keyValueStorage';

import type { AccountApi, ApiClient } from './api/apiClient';
import type { TokenStore } from './api/tokenStore';
import type { PlatformSignIn } from './auth/platformSignIn';
import type { BillingService } from './billing/billingService';
import type {
  DeviceEvents,
  DocumentPicker,
  ImageCompressor,
  ImagePicker,
  Printer,
  RandomSource,
  ShareSheet,
} from './device/deviceServices';
import type { Dialogs } from './device/dialogs';
import type { FileStore } from './files/fileStore';

/** Everything outside the JavaScript runtime that the app uses. An entry point supplies it. */
export interface Services {
  /** Returns the database called `name`, which is created on first use. */
  openStorage: (name: string) => KeyValueStorage;
  api: ApiClient;
  tokenStore: TokenStore;
  createBillingService: (accountApi: AccountApi) => BillingService;
  platformSignIn: PlatformSignIn;
  fileStore: FileStore;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  printer: Printer;
  dialogs: Dialogs;
  imagePicker: ImagePicker;
  imageCompressor: ImageCompressor;
  random: RandomSource;
  deviceEvents: DeviceEvents;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings: () => Promise<void>;
}
