import type { DevicePosition } from '../api/generated';
import type { LocationService } from './LocationService';

const POSITION_TIMEOUT_MS = 10_000;

export class PositionUnavailableError extends Error {}

/** Returns a new fix, or rejects with `PositionUnavailableError` on failure or after 10 s. */
export function requestPosition(location: LocationService): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new PositionUnavailableError(`No fix within timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getCurrentPosition()
      .then(resolve, (cause: unknown) =>
        reject(new PositionUnavailableError('The position request failed', { cause })),
      )
      .finally(() => clearTimeout(timer));
  });
}
