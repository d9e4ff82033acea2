import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/services/device/deviceServices';

import { resolveFile } from './nativeFileStore';

export const nativeShareSheet: ShareSheet = {
  shareFile: ({ path, mimeType }) => shareAsync(resolveFile(path).uri, { mimeType }),
};
