import { CodedError } from '@/core/errors';

import type { ServerErrorCode } from './apiTypes';

export type ApiErrorCode =
  | ServerErrorCode
  | 'offline'
  | 'timeout'
  /** Something other than the Stowmap server answered, such as a captive portal or a proxy. */
  | 'unexpected_response'
  /** The account has no tokens, or the server refused its refresh token. */
  | 'session_expired';

export class ApiError extends CodedError<ApiErrorCode> {
  /** The HTTP status, if a response arrived. */
  readonly status: number | undefined;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions & { status?: number }) {
    super(code, message, options);
    this.status = options?.status;
  }
}

/** Without `codes`, matches every `ApiError`. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}
