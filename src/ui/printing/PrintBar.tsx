import dayjs from 'dayjs';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import type { ReportProgress } from '@/core/progress';
import { useServices } from '@/hooks/useServices';
import { printingText } from '@/i18n/printing';
import type { PrintJob } from '@/services/device/deviceServices';
import { TEMPORARY_DIRECTORY } from '@/services/files/fileStore';
import { Button, showToast, TaskBar } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { useCancellableTask } from '@/ui/hooks/useCancellableTask';

/** Android's WebView loads a blank page in place of a document above 20 MiB in Base64. */
const MAX_DOCUMENT_BYTES = 15_000_000;

interface PrintBarProps {
  /** The PDF's file name without the date and the extension. It must be safe in a path. */
  fileNamePrefix: string;
  /** Tells the user how to make the document smaller. */
  tooLargeMessage: string;
  createPrintJob: (reportProgress: ReportProgress) => Promise<PrintJob>;
}

/** The footer of a screen whose document can be printed or shared as a PDF. */
export function PrintBar({
  fileNamePrefix,
  tooLargeMessage,
  createPrintJob,
}: PrintBarProps): ReactElement {
  const { printer, shareSheet } = useServices();

  const task = useCancellableTask(
    async (reportProgress, output: 'printer' | 'shareSheet') => {
      const job = await createPrintJob(reportProgress);
      if (new TextEncoder().encode(job.html).length > MAX_DOCUMENT_BYTES) {
        return showToast({ message: tooLargeMessage, tone: 'danger' });
      }
      if (output === 'printer') return printer.printHtml(job);

      const path = `${TEMPORARY_DIRECTORY}/${fileNamePrefix}-${dayjs().format('YYYY-MM-DD')}.pdf`;
      await printer.writePdf(job, path);
      await reportProgress(1);
      return shareSheet.shareFile({ path, mimeType: 'application/pdf' });
    },
    (error) => showError(error, printingText.failed),
  );

  return (
    <TaskBar task={task} progressLabel={printingText.preparing}>
      <Button
        variant="secondary"
        label={printingText.sharePdf}
        onPress={() => task.run('shareSheet')}
      />
      <Button icon={Printer} label={printingText.print} onPress={() => task.run('printer')} />
    </TaskBar>
  );
}
