import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';

const METERS_PER_DEGREE = 111_195.08;

/** A fix `distanceM` north of `origin`, which defaults to where the device starts. */
export function moveNorth(distanceM, origin = DEFAULT_POSITION) {
  return { accuracyM: 12, ...origin, lat: origin.lat + distanceM / METERS_PER_DEGREE };
}
