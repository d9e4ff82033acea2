import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer, PrintJob } from '@/services/device/deviceServices';

import { hasErrorCode } from './nativeErrors';
import { nativeFileStore } from './nativeFileStore';

async function renderPdf({ html, pageSize, marginPt = 0 }: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    // Android accepts only integers.
    width: Math.round(pageSize.widthPt),
    height: Math.round(pageSize.heightPt),
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Without this, Android's WebView applies the system font scale.
    textZoom: 100,
  });
  return uri;
}

export const nativePrinter: Printer = {
  async printHtml(job) {
    // Given HTML, Android would lay it out again for the paper size of the print dialog.
    const uri = await renderPdf(job);
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user cancels.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async writePdf(job, path) {
    await nativeFileStore.moveFromUri(await renderPdf(job), path);
  },
};
