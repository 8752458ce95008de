import type { ErrorBody, ErrorCode } from '@porukam/api';
import { isAxiosError } from 'axios';

/** The server's codes, and those of requests that received no response. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

const TRANSIENT_CODES: ApiErrorCode[] = ['network_error', 'timeout', 'service_unavailable'];

type ApiErrorDetails = Omit<ErrorBody, 'code'> & { code: ApiErrorCode; status?: number };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or undefined when no response arrived. */
  readonly status: number | undefined;
  readonly params: NonNullable<ErrorBody['params']>;
  readonly fields: NonNullable<ErrorBody['fields']>;

  constructor({ code, message, status, params = {}, fields = {} }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.params = params;
    this.fields = fields;
  }

  /** True when the server did not process the request or its outcome is unknown. */
  get isTransient() {
    return TRANSIENT_CODES.includes(this.code);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return new ApiError({ code: 'internal_error', message: String(error) });
  }
  const { response, message } = error;
  if (!response) {
    const code = error.code === 'ECONNABORTED' ? 'timeout' : 'network_error';
    return new ApiError({ code, message });
  }
  // A response without an error body comes from a proxy or a captive portal.
  if (!response.data?.code) {
    const code = response.status === 413 ? 'body_too_large' : 'service_unavailable';
    return new ApiError({ code, message, status: response.status });
  }
  return new ApiError({
    message,
    ...response.data,
    code: response.data.code,
    status: response.status,
  });
}
