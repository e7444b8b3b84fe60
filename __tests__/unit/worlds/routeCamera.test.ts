import { buildRouteCamera } from '../../../src/services/worlds/routeCamera';

const CITY = { lat: 21, lng: 105 };
const FIRST_POINT = { lat: 10, lng: 106 };

it('centres an empty route on the city', () => {
  expect(buildRouteCamera([], CITY, 0)).toEqual({ center: CITY });
});

it('shows a single checkpoint at zoom 16', () => {
  expect(buildRouteCamera([FIRST_POINT], CITY, 0)).toMatchObject({ center: FIRST_POINT, zoom: 16 });
});

it('fits several checkpoints below topInset', () => {
  expect(buildRouteCamera([FIRST_POINT, { lat: 11, lng: 107 }], CITY, 50)).toMatchObject({
    bounds: { south: 10, west: 106, north: 11, east: 107 },
    padding: { top: 86 },
  });
});
