export const WORLD_RULES = {
  minCheckpointCount: 2,
  maxCheckpointCount: 20,
  minCheckpointSpacingM: 30,
};
