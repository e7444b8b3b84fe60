import { METERS_PER_DEGREE } from '../../src/utils/geo.js';

export const BEN_THANH = { lat: 10.77257, lng: 106.69801 };

export function moveNorth(point, distanceM) {
  return { lat: point.lat + distanceM / METERS_PER_DEGREE, lng: point.lng };
}

export function toDevicePosition(point, accuracyM = 10) {
  return { lat: point.lat, lng: point.lng, accuracyM };
}
