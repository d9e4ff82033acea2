import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '@/services/device/deviceServices';

import { hasErrorCode } from './nativeErrors';

function toPickResult(result: ImagePickerResult): ImagePickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

async function pickFromCamera(): Promise<ImagePickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // Up to Android 9 the camera also asks for the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw error;
  }
}

/** The system's photo picker runs in its own process and needs no permission. */
async function pickFromGallery(maxImageCount: number): Promise<ImagePickResult> {
  return toPickResult(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxImageCount > 1,
      selectionLimit: maxImageCount,
    }),
  );
}

export const nativeImagePicker: ImagePicker = {
  pickImages: (source, maxImageCount) =>
    source === 'camera' ? pickFromCamera() : pickFromGallery(maxImageCount),
};
