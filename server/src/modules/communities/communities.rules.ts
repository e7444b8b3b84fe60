export const COMMUNITY_KINDS = ['interest', 'neighborhood'] as const;

export const COMMUNITY_RULES = {
  minNameLength: 3,
  maxNameLength: 50,
  maxDescriptionLength: 300,
  maxCreatedCount: 10,
  maxMembershipCount: 100,
  /** At least `maxMembershipCount`, so that one list holds all of a user's communities. */
  maxListLength: 100,
};
