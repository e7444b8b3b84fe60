export const COMMUNITY_KINDS = ['interest', 'neighborhood'] as const;

export const COMMUNITY_RULES = {
  minNameLength: 3,
  maxNameLength: 50,
  maxDescriptionLength: 300,
  maxCreatedCount: 10,
  maxMembershipCount: 100,
  /** The length of a page. At least `maxMembershipCount`, so that `scope=mine` is one page. */
  maxListLength: 100,
};
