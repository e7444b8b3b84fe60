import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError, ERROR_STATUSES } from './api-error.js';

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown), and socket
// errors. A retry of the request may succeed.
const TRANSIENT_CODE_PATTERN =
  /^(08|40|53|57|ECONN|EHOSTUNREACH|ENETUNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC)/;
// node-postgres gives these errors no code.
const TRANSIENT_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying|is not queryable/;

function isTransient(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    TRANSIENT_CODE_PATTERN.test(code) ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message) ||
    isTransient(error.cause)
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser put an HTTP status on their errors.
  if (error instanceof Error && 'status' in error) {
    if (error.status === 400) return new ApiError('validation_failed', 'The request is malformed');
    if (error.status === 413) return new ApiError('payload_too_large', error.message);
    if (error.status === 415) return new ApiError('unsupported_media_type', error.message);
  }
  if (isTransient(error)) {
    return new ApiError('service_unavailable', 'A dependency is temporarily unavailable', {
      retryAfterSeconds: 2,
    });
  }
  return new ApiError('internal_error', 'Unexpected error');
}

/** Answers every error as RFC 9457 `application/problem+json`. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, details } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) logger.error({ err: error, method: request.method }, 'Request failed');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, fields: details.fields });
  };
}
