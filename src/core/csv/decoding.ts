import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';

import { LIMITS } from '../limits';
import { CsvError } from './csvError';

/** Leading bytes of a ZIP archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** Image formats have a NUL or another low control byte in their header. */
const BINARY_FILE_START = /^(?:%PDF-|[^]{0,31}[\0-\x08])/;
const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const SAMPLE_BLOCK_LENGTH = 128;

export function assertCsvSize(byteCount: number): void {
  if (byteCount > LIMITS.csvBytes) throw new CsvError({ code: 'too_large' });
}

/** chardet makes dozens of passes, so it receives only the bytes around the first non-ASCII one. */
function sliceEncodingSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const start = firstIndex - (firstIndex % SAMPLE_BLOCK_LENGTH);
  return bytes.subarray(start, start + 2 * SAMPLE_BLOCK_LENGTH);
}

/** chardet confuses the Latin code pages in a short list, so they all count as Windows-1252. */
function detectEncoding(bytes: Uint8Array): string {
  const names = chardet.analyse(sliceEncodingSample(bytes)).map(({ name }) => name);
  const codePage = names[0] === 'windows-1251' ? names[0] : 'windows-1252';
  return names.find((name) => UNICODE_ENCODINGS.includes(name)) ?? codePage;
}

/** Decodes UTF-8, UTF-16, Windows-1252 or Windows-1251, and refuses files that are not text. */
export function decodeCsv(bytes: Uint8Array): string {
  assertCsvSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw new CsvError({ code: 'workbook' });
  }

  const text = legacyHookDecode(bytes, getBOMEncoding(bytes) ?? detectEncoding(bytes));
  if (BINARY_FILE_START.test(text)) throw new CsvError({ code: 'not_text' });
  // Database exports pad text with NUL, which is invisible and which no record may hold.
  return text.includes('\0') ? text.replaceAll('\0', '') : text;
}
