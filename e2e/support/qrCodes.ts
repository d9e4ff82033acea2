import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { showToCamera } from './camera';

// By default the decoder downloads its WebAssembly module.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** Decodes every QR code in a PNG. Positions are in pixels. */
export async function decodeQrCodes(png: Buffer) {
  const results = await readBarcodes(png, { formats: ['QRCode'] });
  return results.map(({ text, position }) => ({ text, ...position.topLeft }));
}

export async function showLabelToCamera(page: Page, { qrToken }: { qrToken: string }) {
  await showToCamera(page, await QRCode.toBuffer(`stowmap://label/${qrToken}`, { scale: 8 }));
}
