export const WORLD_STATUSES = ['draft', 'published', 'hidden'] as const;
export const PUZZLE_TYPES = ['choice', 'text', 'photo'] as const;

/** Why an unlock did or did not issue the checkpoint's reward. */
export const REWARD_OUTCOMES = [
  'none',
  'issued',
  'sold_out',
  'expired',
  'paused',
  'withdrawn',
  'own_reward',
] as const;

export type RewardOutcome = (typeof REWARD_OUTCOMES)[number];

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
  wrongAnswerWindowSeconds: 300,
};
