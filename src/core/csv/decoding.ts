import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

import { LIMITS } from '../limits';
import { ignoreProgress, type ReportProgress } from '../progress';
import { CsvError } from './csvError';

/** Leading bytes of a ZIP archive (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** Image formats have a NUL or another low control byte in their header. */
const BINARY_FILE_START = /^(?:%PDF-|[^]{0,31}[\0-\x08])/;
/** UTF-16 and the encodings of scripts other than Latin. */
const DISTINCT_ENCODING =
  /^(?:UTF-16|Shift_JIS|Big5|EUC-|GB|KOI8|ISO-8859-[5-8]|windows-(?:874|125[1356]))/;
/** chardet's confidence in an encoding that the bytes merely do not violate. */
const NO_EVIDENCE_CONFIDENCE = 10;
const SAMPLE_ALIGNMENT = 128;
const SAMPLE_BYTE_COUNT = 1024;
const CHUNK_BYTE_COUNT = 64 * 1024;

export function assertCsvSize(byteCount: number): void {
  if (byteCount > LIMITS.csvBytes) throw new CsvError({ code: 'too_large' });
}

/** A loop, because `findIndex` costs a function call per byte of an ASCII file on Hermes. */
function findNonAsciiIndex(bytes: Uint8Array): number | undefined {
  const byteCount = bytes.length;
  for (let index = 0; index < byteCount; index++) {
    if ((bytes[index] ?? 0) > 0x7f) return index;
  }
  return undefined;
}

/** chardet makes dozens of passes, so it receives only the bytes around the first non-ASCII one. */
function sliceEncodingSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = findNonAsciiIndex(bytes) ?? 0;
  const start = firstIndex - (firstIndex % SAMPLE_ALIGNMENT);
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

/**
 * Returns chardet's result, with two exceptions. It can rank a Latin code page above valid UTF-8
 * with few accents, and it cannot tell the Latin code pages apart in a list of short names.
 */
function detectEncoding(bytes: Uint8Array): string {
  const names = chardet
    .analyse(sliceEncodingSample(bytes))
    .filter(({ confidence }) => confidence > NO_EVIDENCE_CONFIDENCE)
    .map(({ name }) => name);
  if (names.includes('UTF-8')) return 'UTF-8';
  const [bestName = ''] = names;
  return DISTINCT_ENCODING.test(bestName) ? bestName : 'windows-1252';
}

/** Throws `CsvError` for a file that is too large or is not text. */
export async function decodeCsv(
  bytes: Uint8Array,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<string> {
  assertCsvSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((prefix) => prefix.every((byte, index) => bytes[index] === byte))) {
    throw new CsvError({ code: 'workbook' });
  }

  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? detectEncoding(bytes));
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    await reportProgress(start / bytes.length);
    const end = start + CHUNK_BYTE_COUNT;
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  }

  const text = parts.join('');
  if (BINARY_FILE_START.test(text)) throw new CsvError({ code: 'not_text' });
  // Database exports pad text with NUL, which is invisible and which no record may hold.
  return text.includes('\0') ? text.replaceAll('\0', '') : text;
}
