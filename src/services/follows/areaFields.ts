import type { Point } from '../../models/geo';
import { calculateDistanceM } from '../../utils/geo';
import type { Follow, PinCategory } from '../api/generated';

/** What the area editor changes. */
export type AreaFields = Pick<
  Follow,
  'lat' | 'lng' | 'radiusM' | 'label' | 'categories' | 'notify'
>;

const DEFAULT_RADIUS_M = 1000;
/** Fitting the camera to a new radius shifts the map's centre by less than this. */
const CENTER_TOLERANCE_M = 5;

/** The fields of `follow`, or of a new area around `defaultCenter`. */
export function buildAreaFields(follow: Follow | undefined, defaultCenter: Point): AreaFields {
  const { lat, lng } = follow ?? defaultCenter;
  const { label = '', radiusM = DEFAULT_RADIUS_M, categories = [], notify = true } = follow ?? {};
  return { lat, lng, label, radiusM, categories, notify };
}

/** A changed centre ends a place's follow, so only a real drag may count as a move. */
export function hasCenterMoved(center: Point, mapCenter: Point): boolean {
  return calculateDistanceM(center, mapCenter) > CENTER_TOLERANCE_M;
}

export function hasSameCategories(first: PinCategory[], second: PinCategory[]): boolean {
  return first.length === second.length && first.every((category) => second.includes(category));
}
