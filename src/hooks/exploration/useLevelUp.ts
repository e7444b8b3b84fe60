import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getMeOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '../useCurrentUser';

/** The level that the user has just reached, for `durationMs`, and otherwise null. */
export function useLevelUp(durationMs: number): number | null {
  const { client } = useRuntime();
  // Compares two responses and not the stored user, whose level can be out of date at start.
  const { data: user } = useQuery({ ...getMeOptions({ client }), enabled: useIsSignedIn() });
  const [previousUser, setPreviousUser] = useState(user);
  const [reachedLevel, setReachedLevel] = useState<number | null>(null);
  if (user !== previousUser) {
    setPreviousUser(user);
    if (user && user.id === previousUser?.id && user.level > previousUser.level)
      setReachedLevel(user.level);
  }

  useEffect(() => {
    if (reachedLevel === null) return;
    const timer = setTimeout(() => setReachedLevel(null), durationMs);
    return () => clearTimeout(timer);
  }, [reachedLevel, durationMs]);

  return reachedLevel;
}
