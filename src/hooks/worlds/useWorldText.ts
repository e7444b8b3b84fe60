import { useTranslation } from 'react-i18next';
import type { Point } from '../../models/geo';
import type { World } from '../../services/api/generated';
import {
  calculateDirection,
  estimateWalkingMinutes,
  MAX_WALKING_DISTANCE_M,
} from '../../services/worlds/proximity';
import { calculateDistanceM } from '../../utils/geo';
import { joinDetails } from '../../utils/text';
import { usePosition } from '../location/usePosition';
import { useFormatter } from '../useFormatter';

const DURATION_STEP_MINUTES = 5;
const MINUTE_MS = 60_000;

/** "About 1 h 5 min" */
export function useDurationText({ durationMinutes }: Pick<World, 'durationMinutes'>): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const stepCount = Math.max(1, Math.round(durationMinutes / DURATION_STEP_MINUTES));
  return t('worlds.aboutDuration', {
    duration: formatDuration(stepCount * DURATION_STEP_MINUTES * MINUTE_MS),
  });
}

/** "240 m east · 3 min walk", or null without a fix. */
export function useDirectionsText(target: Point): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = usePosition();
  if (!position) return null;
  const distanceM = calculateDistanceM(position, target);
  return joinDetails(
    t(`worlds.directions.${calculateDirection(position, target)}`, {
      distance: formatDistance(distanceM),
    }),
    distanceM <= MAX_WALKING_DISTANCE_M &&
      t('worlds.walkingTime', { minutes: estimateWalkingMinutes(distanceM) }),
  );
}
