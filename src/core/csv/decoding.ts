import { TextDecoder } from '@exodus/bytes/encoding.js';

import { LIMITS } from '../limits';
import { ignoreProgress, type ReportProgress } from '../progress';
import { CsvError } from './csvError';
import { detectEncoding } from './encoding';

/** Leading bytes of a ZIP archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** Image formats have a NUL or another low control byte in their header. */
const BINARY_FILE_START = /^%PDF-|[\0-\x08]/;
const FILE_START_BYTE_COUNT = 32;
const DOS_END_OF_FILE = '\x1a';
const CHUNK_BYTE_COUNT = 64 * 1024;

export function assertCsvSize(byteCount: number): void {
  if (byteCount > LIMITS.csvBytes) throw new CsvError({ code: 'too_large' });
}

async function decodeInChunks(
  bytes: Uint8Array,
  encoding: string,
  reportProgress: ReportProgress,
): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    await reportProgress(start / bytes.length);
    const end = start + CHUNK_BYTE_COUNT;
    try {
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      throw new CsvError({ code: 'invalid_encoding' });
    }
  }
  return parts.join('');
}

/** Throws `CsvError` for a file that is too large, is not text or violates its encoding. */
export async function decodeCsv(
  bytes: Uint8Array,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<string> {
  assertCsvSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw new CsvError({ code: 'workbook' });
  }

  const encoding = detectEncoding(bytes);
  const fileStart = new TextDecoder(encoding).decode(bytes.subarray(0, FILE_START_BYTE_COUNT));
  if (BINARY_FILE_START.test(fileStart)) throw new CsvError({ code: 'not_text' });

  const text = await decodeInChunks(bytes, encoding, reportProgress);
  const content = text.endsWith(DOS_END_OF_FILE) ? text.slice(0, -1) : text;
  // Database exports pad text with NUL, which is invisible and which no record may hold.
  return content.includes('\0') ? content.replaceAll('\0', '') : content;
}
