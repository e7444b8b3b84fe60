const NONE = new Set<string>();

export function useBlockedUserIds(): ReadonlySet<string> {
  return NONE;
}
