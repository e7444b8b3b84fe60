import type { Context } from '../../context.js';
import type { Point } from '../../utils/geo.js';
import { buildSinglePage, type Page } from '../../utils/pagination.js';
import { findNearestCity } from '../config/cities.rules.js';
import { toPin } from '../pins/pins.mappers.js';
import type { Pin } from '../pins/pins.schemas.js';
import { calculateDayStart } from '../tiles/tiles.rules.js';
import { FLOOD_HISTORY_RULES, summarizeFloodHistory } from './flood-history.rules.js';
import { selectFloodedHours, selectHazardPinViews } from './hazards.repository.js';
import type { FloodHistory } from './hazards.schemas.js';

const MAX_HAZARD_COUNT = 10;

export async function listHazards(
  context: Context,
  viewerId: string | undefined,
  center: Point,
): Promise<Page<Pin>> {
  const { database, clock } = context;
  const rows = await selectHazardPinViews(database, {
    center,
    viewerId,
    now: clock.now(),
    limit: MAX_HAZARD_COUNT,
  });
  return buildSinglePage(rows.map((row) => toPin(context, row, viewerId)));
}

export async function getFloodHistory(
  { database, clock }: Context,
  { radiusM, ...center }: Point & { radiusM: number },
): Promise<FloodHistory | null> {
  const now = clock.now();
  const { timeZone } = findNearestCity(center);
  // Today is the last day of the period.
  const since = calculateDayStart(center, now, 1 - FLOOD_HISTORY_RULES.periodDays);
  return summarizeFloodHistory(
    await selectFloodedHours(database, { center, radiusM, since, now, timeZone }),
  );
}
