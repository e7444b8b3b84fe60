import type { ReactElement } from 'react';
import type { HueName } from '../../constants/theme';
import type { Point } from '../../models/geo';
import type { CameraTarget } from '../../services/map/MapRenderer';
import { calculateCircleBounds } from '../../utils/geo';
import { IconDisc } from '../common/IconDisc';

export const ZONE_HUE: HueName = 'indigo';
/** Leaves some of the surrounding streets in view. */
const VIEW_RADIUS_RATIO = 1.35;

export function buildZoneCamera(center: Point, radiusM: number): CameraTarget {
  return { bounds: calculateCircleBounds(center, radiusM * VIEW_RADIUS_RATIO) };
}

export function ZoneMarker(): ReactElement {
  return <IconDisc icon="shield-home" hue={ZONE_HUE} size={36} isSolid />;
}
