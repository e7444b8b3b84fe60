import type { Point } from '../../models/geo';
import type { OverlayPress } from './MapRenderer';

/** The distance in points around a press that counts as a hit. A 20-point marker takes 44. */
export const PRESS_TOLERANCE = 12;

interface ClusterSource {
  getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<GeoJSON.Feature[]>;
}

/** Set by MapLibre on the features that it merges. */
interface ClusterProperties {
  cluster_id?: number;
  point_count?: number;
}

function calculateOffsetDegrees({ geometry }: GeoJSON.Feature, point: Point): number {
  if (geometry.type !== 'Point') return Infinity;
  const [lng = 0, lat = 0] = geometry.coordinates;
  return Math.hypot(lng - point.lng, lat - point.lat);
}

/** Picks the marker nearest to `point` from the non-empty `hits`, or else the first shape. */
export async function resolveOverlayPress(
  hits: GeoJSON.Feature[],
  point: Point,
  source: ClusterSource,
): Promise<OverlayPress> {
  const feature = hits.reduce((nearest, hit) =>
    calculateOffsetDegrees(hit, point) < calculateOffsetDegrees(nearest, point) ? hit : nearest,
  );
  const { cluster_id: clusterId, point_count: memberCount = 0 }: ClusterProperties =
    feature.properties ?? {};
  if (clusterId === undefined) return { feature, members: [feature] };

  // A data update between the press and the lookup invalidates `clusterId`.
  const members = await source.getClusterLeaves(clusterId, memberCount, 0).catch(() => [feature]);
  return { feature, members };
}
