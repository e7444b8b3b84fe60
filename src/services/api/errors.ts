import { isAxiosError, isCancel } from 'axios';
import { errors as errorMessages } from '../../i18n/en/errors';
import { PositionUnavailableError } from '../location/requestPosition';
import type { ErrorCode, Problem } from './generated';

/** The server's error codes, and the failures that happen before it answers. */
export type FailureCode = ErrorCode | 'network_unavailable' | 'position_unavailable';

export interface Refusal {
  code: FailureCode;
  /** The request fields that the server named as the cause. */
  fields: string[];
}

export function getProblem(error: unknown): Problem | undefined {
  // A proxy's error page is not a problem document.
  const data = isAxiosError<Partial<Problem> | undefined>(error) ? error.response?.data : undefined;
  return data?.code ? (data as Problem) : undefined;
}

/** True when no response arrived: no connection, or a timeout. */
export function isNetworkError(error: unknown): boolean {
  return !isCancel(error) && isAxiosError(error) && !error.response;
}

/** A timeout or a 5xx may pass by itself. A 4xx would be refused again. */
export function isRetryable(error: unknown): boolean {
  return isNetworkError(error) || (isAxiosError(error) && (error.response?.status ?? 0) >= 500);
}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof PositionUnavailableError) return 'position_unavailable';
  if (isNetworkError(error)) return 'network_unavailable';
  const code = getProblem(error)?.code;
  // A newer server can send a code that this release has no message for.
  return code && code in errorMessages ? code : 'internal_error';
}

export function isNotFound(error: unknown): boolean {
  return getProblem(error)?.code === 'not_found';
}

export function toRefusal(error: unknown): Refusal {
  return { code: getFailureCode(error), fields: getProblem(error)?.fields ?? [] };
}
