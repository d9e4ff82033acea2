import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { Alert } from 'react-native';

import { createHttpApiClient } from '@/services/api/httpApiClient';
import { createServerBillingService } from '@/services/billing/serverBillingService';
import { createDialogs } from '@/services/device/dialogs';
import type { Services } from '@/services/services';

import type { BuildSettings } from './buildSettings';
import { nativeDeviceEvents } from './nativeDeviceEvents';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeFileUploader } from './nativeFileUploader';
import { nativeImageCompressor } from './nativeImageCompressor';
import { nativeImagePicker } from './nativeImagePicker';
import { createNativePlatformSignIn } from './nativePlatformSignIn';
import { nativePrinter } from './nativePrinter';
import { nativeRandomSource } from './nativeRandomSource';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeTokenStore } from './nativeTokenStore';

export function createNativeServices({ apiUrl, googleClientIds }: BuildSettings): Services {
  return {
    openStorage: createAsyncStorage,
    api: createHttpApiClient({
      baseUrl: apiUrl,
      tokenStore: nativeTokenStore,
      fileUploader: nativeFileUploader,
    }),
    tokenStore: nativeTokenStore,
    createBillingService: createServerBillingService,
    platformSignIn: createNativePlatformSignIn(googleClientIds),
    fileStore: nativeFileStore,
    documentPicker: nativeDocumentPicker,
    shareSheet: nativeShareSheet,
    printer: nativePrinter,
    dialogs: createDialogs(Alert.alert),
    imagePicker: nativeImagePicker,
    imageCompressor: nativeImageCompressor,
    random: nativeRandomSource,
    deviceEvents: nativeDeviceEvents,
    openSystemSettings: openSettings,
  };
}
