export const SURPRISE_REASONS = ['active', 'unexplored', 'random'] as const;

type SurpriseReason = (typeof SURPRISE_REASONS)[number];

// A route along a street grid is about this much longer than the straight line.
const DETOUR_FACTOR = 1.3;
const WALKING_SPEED_M_PER_MINUTE = 80;
const DISTANCE_STEP_M = 10;

export function estimateWalk(straightDistanceM: number): {
  walkingDistanceM: number;
  walkingMinutes: number;
} {
  const distanceM = straightDistanceM * DETOUR_FACTOR;
  return {
    walkingDistanceM: Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
    walkingMinutes: Math.max(1, Math.round(distanceM / WALKING_SPEED_M_PER_MINUTE)),
  };
}

export function chooseReason(place: { activity7d: number; isExplored: boolean }): SurpriseReason {
  if (place.isExplored) return 'random';
  return place.activity7d > 0 ? 'active' : 'unexplored';
}
