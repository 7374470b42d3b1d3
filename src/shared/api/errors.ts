import { isAxiosError } from 'axios';
import { zErrorBody } from './generated/zod.gen';

const TRANSIENT_CODES = [
  'offline',
  'timeout',
  'service_unavailable',
  'internal_error',
  'rate_limited',
  'invalid_token',
];

/** A refusal by the server, or `offline` or `timeout` when there was no answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string = code,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) {
    return error.code;
  }
  if (!isAxiosError(error)) {
    return 'internal_error';
  }
  if (!error.response) {
    return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
  }
  return readErrorCode(error.response.data);
}

/** `body` is the JSON text or the parsed object of an error response. A proxy's error page has no code. */
function readErrorCode(body: unknown): string {
  try {
    return zErrorBody.parse(typeof body === 'string' ? JSON.parse(body) : body).code;
  } catch {
    return 'service_unavailable';
  }
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes(getErrorCode(error));
}
