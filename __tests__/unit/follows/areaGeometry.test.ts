import { hasCenterMoved } from '../../../src/services/follows/areaFields';
import { calculateAreaOffset } from '../../../src/services/follows/areaGeometry';
import { moveNorth } from '../../support/positions';
import { buildFollow } from '../../support/socialFactory';

it('places a pin 500 m north halfway up a 1 km area', () => {
  expect(calculateAreaOffset(buildFollow(), moveNorth(500))).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-0.5),
  });
});

it.each([
  [1, false],
  [20, true],
])('treats a map shift of %i m as moved=%s', (distanceM, expected) => {
  expect(hasCenterMoved(buildFollow(), moveNorth(distanceM))).toBe(expected);
});
