import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useTranslation } from 'react-i18next';
import type { Checkpoint, World } from '../../services/api/generated';
import {
  calculateDirection,
  estimateWalkingMinutes,
  getFixStatus,
  MAX_WALKING_DISTANCE_M,
} from '../../services/worlds/proximity';
import { calculateDistanceM } from '../../utils/geo';
import { joinDetails } from '../../utils/text';
import { usePosition } from '../location/usePosition';
import { useConfig } from '../useConfig';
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
  const { maxAccuracyM } = useConfig().world;
  const position = usePosition();
  if (!position) return null;
  const distanceM = calculateDistanceM(position, checkpoint);
  if (distanceM <= checkpoint.radiusM) {
    const hasArrived = getFixStatus(position, { ...checkpoint, maxAccuracyM }) === 'arrived';
    return t(hasArrived ? 'worlds.proximity.arrived' : 'worlds.proximity.inaccurate');
  }
  return joinDetails(
    t(`worlds.directions.${calculateDirection(position, checkpoint)}`, {
      distance: formatDistance(distanceM),
    }),
    distanceM <= MAX_WALKING_DISTANCE_M &&
      t('worlds.walkingTime', { minutes: estimateWalkingMinutes(distanceM) }),
  );
}
