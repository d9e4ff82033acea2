export interface UploadRequest {
  url: string;
  method: 'PUT';
  headers: Record<string, string>;
  /** Name of the multipart field that holds the file. */
  fieldName: string;
  mimeType: string;
  /** Path in the file store. */
  path: string;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Sends a stored file as a multipart body without reading it into JavaScript memory. */
export interface FileUploader {
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
}
