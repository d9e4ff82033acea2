import type { ReportProgress } from '@/core/progress';

export type Unsubscribe = () => void;

export interface PickedDocument {
  name: string;
  byteCount: number;
  /** Reads the whole file into one buffer of `byteCount` bytes. Check the size first. */
  readBytes: (reportProgress: ReportProgress) => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /**
   * Offers files of every type, because providers report CSV and ZIP files under many MIME types.
   * Resolves to undefined if the user cancels.
   */
  pickDocument: () => Promise<PickedDocument | undefined>;
}

export interface ShareSheet {
  /** `path` is a FileStore path. Its last segment is the name that the recipient sees. */
  shareFile: (file: { path: string; mimeType: string }) => Promise<void>;
}

export interface PrintJob {
  /** A complete document. Images must be data URIs, because iOS loads no local file here. */
  html: string;
  /** In points of 1/72 inch. */
  pageSize: { widthPt: number; heightPt: number };
  /** The page margin on iOS, 0 by default. Android takes it from the document's `@page` rule. */
  marginPt?: number;
}

export interface Printer {
  /** Opens the system's print dialog. Also resolves if the user cancels. */
  printHtml: (job: PrintJob) => Promise<void>;
  /** Renders `job` to a PDF file at the FileStore path `path`. */
  writePdf: (job: PrintJob, path: string) => Promise<void>;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Asks for the permission that `source` needs. The camera returns one image. */
  pickImages: (source: ImageSource, maxImageCount: number) => Promise<ImagePickResult>;
}

export interface ImageCompressor {
  /** Returns the URI of a new, upright JPEG without metadata. Smaller images keep their size. */
  compressImage: (sourceUri: string, maxLongEdgePx: number) => Promise<string>;
}

export interface RandomSource {
  /** Returns a lowercase version 4 UUID. */
  createId: () => string;
  /** Returns 128 random bits as 32 lowercase hexadecimal digits. */
  createToken: () => string;
}

export interface DeviceEvents {
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
}
