import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from '@/services/device/deviceServices';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';

import { hasErrorCode } from './nativeErrors';
import { nativeFileStore, resolveFile } from './nativeFileStore';

/** The print dialog shows the file's name. Android reads the file after `printAsync` resolves. */
const PRINT_FILE_PATH = `${TEMPORARY_DIRECTORY}/Stowmap.pdf`;

async function writePdf({ html, pageSize, marginPt = 0 }: PrintJob, path: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    // Android accepts only integers.
    width: Math.round(pageSize.widthPt),
    height: Math.round(pageSize.heightPt),
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Without this, Android's WebView applies the system font scale.
    textZoom: 100,
  });
  await nativeFileStore.moveFromUri(uri, path);
}

export const nativePrinter: Printer = {
  async printHtml(job) {
    // Given HTML, Android would lay it out again for the paper size of the print dialog.
    await writePdf(job, PRINT_FILE_PATH);
    try {
      await printAsync({ uri: resolveFile(PRINT_FILE_PATH).uri });
    } catch (error) {
      // iOS rejects when the user cancels.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  writePdf,
};
