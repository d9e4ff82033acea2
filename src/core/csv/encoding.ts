import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import chardet from 'chardet';

const MULTI_BYTE_ENCODING = /^(?:Shift_JIS|Big5|EUC-|GB)/;
const NON_LATIN_CODE_PAGE = /^(?:KOI8|ISO-8859-[5-8]|windows-(?:874|125[1356]))/;
/** chardet's confidence in an encoding that the bytes merely do not violate. */
const NO_EVIDENCE_CONFIDENCE = 10;
const UTF16_SAMPLE_BYTE_COUNT = 32;
const SAMPLE_BYTE_COUNT = 1024;
const NON_ASCII_WORDS = /[\xc0-\xff]{4,}/g;

/** Best first. */
function listEncodings(sample: Uint8Array): string[] {
  return chardet
    .analyse(sample)
    .filter(({ confidence }) => confidence > NO_EVIDENCE_CONFIDENCE)
    .map(({ name }) => name);
}

/** chardet makes dozens of passes, so it receives only some bytes from the first non-ASCII one. */
function sliceNonAsciiSample(bytes: Uint8Array): Uint8Array {
  const byteCount = bytes.length;
  let index = 0;
  // `findIndex` costs a function call per byte of an ASCII file on Hermes.
  while (index < byteCount && (bytes[index] ?? 0) <= 0x7f) index++;
  return bytes.subarray(index, index + SAMPLE_BYTE_COUNT);
}

/**
 * chardet ranks code pages by their languages' frequent letters. English headers and lone accents
 * mislead it: "è" in Windows-1252 is also the Russian word "и".
 */
function extractNonAsciiWords(sample: Uint8Array): Uint8Array {
  const words = latin1toString(sample).match(NON_ASCII_WORDS) ?? [];
  return latin1fromString(` ${words.join(' ')}`);
}

/**
 * Returns chardet's result. A Unicode encoding wins whenever chardet lists it, since a code page can
 * outrank it in a short file. The Latin code pages, which chardet confuses in a list of short
 * names, are all read as Windows-1252.
 */
export function detectEncoding(bytes: Uint8Array): string {
  const fileStart = bytes.subarray(0, UTF16_SAMPLE_BYTE_COUNT);
  const startEncoding =
    getBOMEncoding(bytes) ?? listEncodings(fileStart).find((name) => name.startsWith('UTF-16'));
  if (startEncoding) return startEncoding;

  const sample = sliceNonAsciiSample(bytes);
  const names = listEncodings(sample);
  if (names.includes('UTF-8')) return 'UTF-8';
  if (names[0] && MULTI_BYTE_ENCODING.test(names[0])) return names[0];

  const codePages = listEncodings(extractNonAsciiWords(sample));
  return codePages.find((name) => NON_LATIN_CODE_PAGE.test(name)) ?? 'windows-1252';
}
