export const FOLLOW_RULES = {
  minRadiusM: 200,
  maxRadiusM: 5000,
  maxLabelLength: 80,
  maxFollowCount: 20,
  /** Counting an area's pins stops here. */
  maxPinCount: 100,
  notificationIntervalMinutes: 10,
};
