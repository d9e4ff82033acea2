import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import type { PrintJob } from '@/services/device/deviceServices';

export const RASTER_DPI = 300;
const POINTS_PER_INCH = 72;
const MAX_OUTPUT_BYTES = 100_000_000;

/** In pixels at `RASTER_DPI`. */
interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Prints `job` with Chromium, the engine that Android uses, and reads the PDF with Poppler. */
export async function renderPdf(appPage: Page, { html, pageSize }: PrintJob) {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  const input = await page.pdf({
    width: `${pageSize.widthPt / POINTS_PER_INCH}in`,
    height: `${pageSize.heightPt / POINTS_PER_INCH}in`,
  });
  await page.close();

  function runPoppler(command: string, options: (string | number)[]) {
    return execFileSync(command, options.map(String), { input, maxBuffer: MAX_OUTPUT_BYTES });
  }

  return {
    pageCount: Number(/Pages:\s+(\d+)/.exec(runPoppler('pdfinfo', ['-']).toString())?.[1]),
    readText: () => runPoppler('pdftotext', ['-raw', '-', '-']).toString().replace(/\s+/g, ' '),
    readRegionText(pageNumber: number, { left, top, width, height }: Region) {
      const crop = ['-r', RASTER_DPI, '-x', left, '-y', top, '-W', width, '-H', height];
      const options = ['-raw', '-f', pageNumber, '-l', pageNumber, ...crop, '-', '-'];
      return runPoppler('pdftotext', options).toString().replace(/\s+/g, ' ').trim();
    },
    rasterizePage: (pageNumber: number) =>
      runPoppler('pdftoppm', [
        '-png',
        '-gray',
        '-r',
        RASTER_DPI,
        '-f',
        pageNumber,
        '-singlefile',
        '-',
      ]),
  };
}
