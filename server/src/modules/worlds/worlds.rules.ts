import { ApiError } from '../../http/api-error.js';

export const WORLD_STATUSES = ['draft', 'published', 'hidden'] as const;

export const WORLD_RULES = {
  minTitleLength: 3,
  maxTitleLength: 80,
  maxDescriptionLength: 1000,
  maxEpilogueLength: 1000,
  maxWorldsPerCreator: 50,
  nearbyRadiusM: 20_000,
  minCheckpointCount: 2,
  maxCheckpointCount: 20,
  minCheckpointSpacingM: 30,
  minRadiusM: 20,
  maxRadiusM: 200,
  maxAccuracyM: 50,
  maxCheckpointTitleLength: 80,
  maxStoryLength: 1500,
  maxPromptLength: 200,
  maxHintLength: 200,
  minOptionCount: 2,
  maxOptionCount: 6,
  maxOptionLength: 80,
  maxAnswerCount: 10,
  maxShopNameLength: 60,
  maxOfferLength: 100,
  maxRewardQuantity: 10_000,
  maxWrongAnswerCount: 5,
  wrongAnswerCooldownSeconds: 300,
};

const WALKING_METERS_PER_MINUTE = 70;
const MINUTES_PER_CHECKPOINT = 6;

export function estimateDurationMinutes(world: {
  routeLengthM: number;
  checkpointCount: number;
}): number {
  const walkingMinutes = world.routeLengthM / WALKING_METERS_PER_MINUTE;
  return Math.round(walkingMinutes + world.checkpointCount * MINUTES_PER_CHECKPOINT);
}

export function assertWorldCreator(
  world: { id: string; creatorId: string | null },
  userId: string,
): void {
  if (world.creatorId !== userId)
    throw new ApiError('forbidden', `worldId=${world.id} belongs to another creator`);
}

export function assertWorldNotHidden(world: { id: string; status: string }): void {
  if (world.status === 'hidden')
    throw new ApiError('world_unavailable', `worldId=${world.id} has status=hidden`);
}
