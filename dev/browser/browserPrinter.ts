import type { Printer } from '@/services/device/deviceServices';

import { devControls } from '../devControls';
import type { BrowserFileStore } from './browserFileStore';

function openPrintDialog(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** A page cannot render a PDF, so `writePdf` stores the HTML that a phone would render. */
export function createBrowserPrinter(fileStore: BrowserFileStore): Printer {
  return {
    async printHtml(job) {
      devControls.printJobs.push(job);
      openPrintDialog(job.html);
    },
    async writePdf(job, path) {
      devControls.printJobs.push(job);
      await fileStore.writeBlob(path, new Blob([job.html], { type: 'text/html' }));
    },
  };
}
