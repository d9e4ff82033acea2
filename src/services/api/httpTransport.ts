import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { ErrorBody } from './apiTypes';
import type { FileUploader } from './fileUploader';

const REQUEST_TIMEOUT_MS = 10_000;
/** A photo of up to 10 MB cannot cross a slow mobile link within the request timeout. */
const PHOTO_TIMEOUT_MS = 120_000;
/** 32 kbit/s, the slowest link over which a batch must arrive. */
const MIN_BYTES_PER_MS = 4;

const JSON_MIME_TYPE = 'application/json';
const JPEG_MIME_TYPE = 'image/jpeg';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  headers?: Record<string, string>;
  /** In milliseconds. */
  timeout?: number;
}

/** Android's timeout covers the whole transfer, so a large one needs more than the default. */
export function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/**
 * Sends requests and maps every failure to an `ApiError`. A response counts as the server's only
 * if its status and body have the documented form, because a captive portal answers any request.
 */
export class HttpTransport {
  private readonly client: AxiosInstance;

  constructor(
    baseUrl: string,
    private readonly fileUploader: FileUploader,
  ) {
    this.client = axios.create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    });
  }

  getAbsoluteUrl(url: string): string {
    return this.client.getUri({ url });
  }

  async requestJson<Body>(request: HttpRequest, expectedStatuses = [200, 201]): Promise<Body> {
    const response = await this.sendRequest<unknown>(request);
    const { status, data } = response;
    const isJson = hasContentType(response, JSON_MIME_TYPE) && typeof data === 'object';
    if (!isJson || !expectedStatuses.includes(status)) throw createResponseError(status, data);
    return data as Body;
  }

  async requestNoContent(request: HttpRequest): Promise<void> {
    const { status, data } = await this.sendRequest<unknown>(request);
    if (status !== 204) throw createResponseError(status, data);
  }

  async downloadJpeg(request: HttpRequest): Promise<Uint8Array> {
    const response = await this.sendRequest<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    });
    const bytes = new Uint8Array(response.data);
    if (response.status === 200 && hasContentType(response, JPEG_MIME_TYPE)) return bytes;
    throw createResponseError(response.status, parseJson(new TextDecoder().decode(bytes)));
  }

  async uploadJpeg(url: string, path: string, headers: Record<string, string>): Promise<void> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), PHOTO_TIMEOUT_MS);
    const { status, body } = await this.fileUploader
      .uploadFile({
        url: this.getAbsoluteUrl(url),
        method: 'PUT',
        headers,
        fieldName: 'file',
        mimeType: JPEG_MIME_TYPE,
        path,
        signal: controller.signal,
      })
      .catch((cause: unknown) => {
        throw createNetworkError(url, cause, controller.signal.aborted);
      })
      .finally(() => clearTimeout(timer));
    if (status !== 204) throw createResponseError(status, parseJson(body));
  }

  private async sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    try {
      return await this.client.request<Body>(config);
    } catch (cause) {
      const isTimeout = axios.isAxiosError(cause) && cause.code === axios.AxiosError.ETIMEDOUT;
      throw createNetworkError(config.url, cause, isTimeout);
    }
  }
}

function hasContentType(response: AxiosResponse, mimeType: string): boolean {
  return String(response.headers['content-type']).startsWith(mimeType);
}

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = (body ?? {}) as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}

function createResponseError(status: number, body: unknown): ApiError {
  return isErrorBody(body)
    ? new ApiError(body.code, body.message, { status })
    : new ApiError('unexpected_response', `status ${status} without an API body`, { status });
}

function createNetworkError(url: string | undefined, cause: unknown, isTimeout: boolean): ApiError {
  return new ApiError(isTimeout ? 'timeout' : 'offline', `request to ${url}: ${String(cause)}`);
}
