import { calculateDirection, getFixStatus } from '../../../src/services/worlds/proximity';
import { moveNorth } from '../../support/positions';

const AREA = { ...moveNorth(0), radiusM: 40, maxAccuracyM: 50 };

it.each([
  ['locating', null],
  ['arrived', { ...moveNorth(39), accuracyM: 50 }],
  ['tooFar', moveNorth(41)],
  ['inaccurate', { ...moveNorth(0), accuracyM: 51 }],
  ['inaccurate', { ...moveNorth(199), accuracyM: 80 }],
  ['tooFar', { ...moveNorth(201), accuracyM: 80 }],
])('returns %s for the fix %j', (expectedStatus, position) => {
  expect(getFixStatus(position, AREA)).toBe(expectedStatus);
});

it.each([
  ['north', { lat: 0.01, lng: -0.001 }],
  ['east', { lat: 0, lng: 0.01 }],
  ['southWest', { lat: -0.01, lng: -0.01 }],
])('returns the direction %s for the target %j', (expectedDirection, target) => {
  expect(calculateDirection({ lat: 0, lng: 0 }, target)).toBe(expectedDirection);
});
