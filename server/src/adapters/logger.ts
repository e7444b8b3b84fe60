import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps the type, code and stack frames of an error. Messages are dropped because they quote
 * query parameters and recipients, and no log may hold a position, a token or an address.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    frames: error.stack?.split('\n').filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line)),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
