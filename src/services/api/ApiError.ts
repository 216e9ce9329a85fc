import type { AxiosError } from 'axios';

interface ErrorBody {
  code?: string;
  message?: string;
  /** With `revision_conflict`: the record as the server holds it. */
  current?: unknown;
}

/** A failed request. Unlike an `AxiosError`, it holds neither the token nor the request body. */
export class ApiError extends Error {
  /** `null` when no response arrived. */
  readonly status: number | null;
  /** The API's error code, or `null` when the failure did not come from the API. */
  readonly code: string | null;
  readonly body: ErrorBody | undefined;

  constructor({ response, message }: AxiosError<ErrorBody | undefined>) {
    super(response?.data?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? null;
    this.body = response?.data;
  }
}

/** The API's code for `error`, or `null` when the API did not send it. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError & { code: string } {
  return getErrorCode(error) === code;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API refused the request itself, so that sending it again cannot succeed. */
export function isRejection(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === null || error.status === null) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
