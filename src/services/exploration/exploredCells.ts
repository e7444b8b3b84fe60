import { encode } from 'ngeohash';
import type { AppConfig, DevicePosition } from '../api/generated';

/** The id of the cell that `position` explores, or null for a fix that is not accurate enough. */
export function getExploredCellId(
  { lat, lng, accuracyM }: DevicePosition,
  { geohashPrecision, maxAccuracyM }: AppConfig['exploration'],
): string | null {
  const isAccurate = accuracyM >= 0 && accuracyM <= maxAccuracyM;
  return isAccurate ? encode(lat, lng, geohashPrecision) : null;
}
