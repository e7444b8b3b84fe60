import type { FloodDepth, Locale, PinCategory } from '../api/generated';

/** Pixels per point of the images in assets/map. */
export const MARKER_PIXEL_RATIO = 3;
/** The `icon-size` that draws a marker image at its designed size. */
export const MARKER_ICON_SIZE = 1 / MARKER_PIXEL_RATIO;

export const RING_STEP_COUNT = 12;
export const MAX_CHECKPOINT_NUMBER = 20;
/** The lowest pin count of each cluster label: exact up to 9, then "10+" to "1k+". */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500, 1000];

export type PlaceMarkerType = 'temple' | 'market' | 'cafe' | 'park' | 'other';
/** A number from 1 to `MAX_CHECKPOINT_NUMBER`, or a lock state. */
export type CheckpointMarker = number | 'unlocked' | 'locked';

export function getCategoryImage(category: PinCategory): string {
  return `category-${category}`;
}

/** A numeric `step` runs from 1 (about to expire) to `RING_STEP_COUNT` (a full ring). */
export function getRingImage(step: number | 'scheduled'): string {
  return `ring-${step}`;
}

export function getBadgeImage(badge: FloodDepth | 'scheduled' | 'cleared'): string {
  return `badge-${badge}`;
}

/** `countStep` is one of `CLUSTER_COUNT_STEPS`. */
export function getCountImage(countStep: number): string {
  return `count-${countStep}`;
}

export function getPendingImage(locale: Locale): string {
  return `pending-${locale}`;
}

export function getPlaceImage(type: PlaceMarkerType): string {
  return `place-${type}`;
}

export function getCheckpointImage(marker: CheckpointMarker): string {
  return `checkpoint-${marker}`;
}
