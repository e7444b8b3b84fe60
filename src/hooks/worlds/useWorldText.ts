import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useTranslation } from 'react-i18next';
import type { Checkpoint, World } from '../../services/api/generated';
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

/** "About 1 h 5 min" */
export function useDurationText({ durationMinutes }: Pick<World, 'durationMinutes'>): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const stepCount = Math.max(1, Math.round(durationMinutes / DURATION_STEP_MINUTES));
  return t('worlds.aboutDuration', {
    duration: formatDuration(minutesToMilliseconds(stepCount * DURATION_STEP_MINUTES)),
  });
}

/** "240 m east · 3 min walk", "You're here" inside the radius, or null without a fix. */
export function useDirectionsText(checkpoint: Checkpoint): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const position = usePosition();
  if (!position) return null;
  const distanceM = calculateDistanceM(position, checkpoint);
  if (distanceM <= checkpoint.radiusM) return t('worlds.proximity.arrived');
  return joinDetails(
    t(`worlds.directions.${calculateDirection(position, checkpoint)}`, {
      distance: formatDistance(distanceM),
    }),
    distanceM <= MAX_WALKING_DISTANCE_M &&
      t('worlds.walkingTime', { minutes: estimateWalkingMinutes(distanceM) }),
  );
}
