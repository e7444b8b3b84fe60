import { ApiError } from '../http/api-error.js';

const RETRY_AFTER_SECONDS = 5;

/** A 503 for a failed call to `dependency`. The error handler logs `cause`. */
export function createUnavailableError(dependency: string, cause: unknown): ApiError {
  const error = new ApiError('service_unavailable', `dependency=${dependency} is unavailable`, {
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
  error.cause = cause;
  return error;
}
