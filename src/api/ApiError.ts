import type { AxiosError } from 'axios';

import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout';
export type FieldErrorCode = Schemas['FieldErrorCode'];

interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: Partial<Record<string, FieldErrorCode>>;
  retryAfterSeconds?: number;
}

const RETRYABLE_CODES: ErrorCode[] = [
  'network_error',
  'timeout',
  'rate_limited',
  'server_error',
  'service_unavailable',
];

/** Every failed request rejects with this, whatever the cause. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: NonNullable<ErrorBody['fields']>;
  readonly retryAfterSeconds?: number;

  constructor({ code, message, fields = {}, retryAfterSeconds }: ErrorBody) {
    super(`${code}: ${message}`);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function convertAxiosError({
  response,
  code,
  message,
}: AxiosError<Partial<ErrorBody> | undefined>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({
      code: isTimeout ? 'timeout' : 'network_error',
      message,
    });
  }
  // A body without `code` comes from a proxy or a captive portal, so its
  // status says nothing about the session.
  return new ApiError({ code: 'server_error', message, ...response.data });
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isRetryable(error: unknown): boolean {
  return hasErrorCode(error, ...RETRYABLE_CODES);
}
