import { UploadType } from 'expo-file-system';

import type { FileUploader } from '@/services/api/fileUploader';

import { resolveFile } from './nativeFileStore';

export const nativeFileUploader: FileUploader = {
  uploadFile: ({ url, path, method, ...options }) =>
    resolveFile(path).upload(url, {
      ...options,
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
    }),
};
