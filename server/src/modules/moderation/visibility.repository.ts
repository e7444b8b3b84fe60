import { eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { moderationStates } from '../../db/schema/moderation.js';
import { pins } from '../../db/schema/pins.js';
import type { Point } from '../../utils/geo.js';
import type { TargetKey } from '../reports/reports.rules.js';
import { isTarget } from '../reports/targets.repository.js';

type ModerationState = Omit<typeof moderationStates.$inferSelect, keyof TargetKey>;

export async function findModerationState(
  executor: Executor,
  key: TargetKey,
): Promise<ModerationState | undefined> {
  const [state] = await executor
    .select()
    .from(moderationStates)
    .where(isTarget(moderationStates, key));
  return state;
}

export async function upsertModerationState(
  executor: Executor,
  { targetType, targetId }: TargetKey,
  state: ModerationState,
): Promise<void> {
  await executor
    .insert(moderationStates)
    .values({ targetType, targetId, ...state })
    .onConflictDoUpdate({
      target: [moderationStates.targetType, moderationStates.targetId],
      set: state,
    });
}

export async function getPinPoint(executor: Executor, pinId: string): Promise<Point> {
  return getOnlyRow(
    await executor.select({ lat: pins.lat, lng: pins.lng }).from(pins).where(eq(pins.id, pinId)),
  );
}
