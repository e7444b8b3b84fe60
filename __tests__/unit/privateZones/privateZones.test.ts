import { DEFAULT_POSITION } from '../../../dev/fakes/FakeDevice';
import { isInPrivateZone } from '../../../src/services/privateZones/privateZones';
import { moveNorth } from '../../support/positions';

const HOME_ZONE = { id: 'zone-1', name: 'Home', center: DEFAULT_POSITION, radiusM: 250 };

it.each([
  [249, true],
  [251, false],
])('for a point %i m from the centre of a 250 m zone returns %s', (distanceM, expected) => {
  expect(isInPrivateZone([HOME_ZONE], moveNorth(distanceM))).toBe(expected);
});
